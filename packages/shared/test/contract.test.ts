import { describe, expect, test } from "bun:test";
import {
  commentText,
  countChars,
  createApiCaller,
  ENDPOINTS,
  foldForSearch,
  instant,
  isShareable,
  lineGeometry,
  modeOfSport,
  paceOf,
  Refusal,
  sessionBody,
  SPORTS,
  Unreachable,
  uuid,
} from "../src";

const ID = "0b9f6c1e-5a4d-4e2b-9c3a-7d8e9f0a1b2c";
const accepts = (schema, value) => schema.safeParse(value).success;

describe("rules", () => {
  test("sharing needs both 100 m and 60 s", () => {
    const efforts = [
      [100, 60],
      [99.9, 600],
      [5000, 59],
    ];
    expect(efforts.map(([distanceM, movingSec]) => isShareable({ distanceM, movingSec }))).toEqual([
      true,
      false,
      false,
    ]);
  });

  test("a pace needs 50 m", () => {
    expect([0, 49, 50].map((distanceM) => paceOf({ distanceM, movingSec: 15 }))).toEqual([
      null,
      null,
      300,
    ]);
  });

  test("each sport has its mode", () => {
    expect(SPORTS.map(modeOfSport)).toEqual(["ski", "ski", "rollerski"]);
  });

  test("characters are code points after trimming", () => {
    expect(countChars("  🎿å \n")).toBe(2);
  });

  test("search ignores case, diacritics and spacing", () => {
    expect(foldForSearch("  ÖSTERSUND  Bjørn Åre ")).toBe("ostersund bjorn are");
  });
});

describe("schemas", () => {
  test("a comment is 1 to 1,000 storable characters", () => {
    expect(commentText.parse(` ${"🎿".repeat(1000)} `)).toHaveLength(2000);
    const refused = ["x".repeat(1001), " \n", "a\0b", "half \uD83C"];
    expect(refused.filter((text) => accepts(commentText, text))).toEqual([]);
  });

  test("ids are lower-cased, and times need a zone and a likely year", () => {
    expect(uuid.parse(ID.toUpperCase())).toBe(ID);
    const times = ["2027-01-09T10:00:00+01:00", "2027-01-09T10:00:00", "0001-01-01T00:00:00Z"];
    expect(times.map((time) => accepts(instant, time))).toEqual([true, false, false]);
  });

  test("a line needs two positions on the globe", () => {
    const lines = [
      [
        [15, 60],
        [15, 61],
      ],
      [[15, 60]],
      [
        [15, 60],
        [15, 91],
      ],
    ];
    expect(
      lines.map((coordinates) => accepts(lineGeometry, { type: "LineString", coordinates })),
    ).toEqual([true, false, false]);
  });

  test("a session needs only its facts, and they must be possible", () => {
    const facts = {
      id: ID,
      sport: "skate",
      title: "Morning skate",
      startedAt: "2027-01-09T09:00:00Z",
      movingSec: 60,
      distanceM: 250.5,
      visibility: "private",
    };
    expect(sessionBody.parse(facts)).toEqual(facts);
    const faults = [{ movingSec: 1.5 }, { distanceM: -1 }, { sport: "luge" }, { title: " " }];
    expect(faults.filter((fault) => accepts(sessionBody, { ...facts, ...fault }))).toEqual([]);
  });

  test("no two endpoints share a route", () => {
    const routes = Object.values(ENDPOINTS).map(({ route }) => route);
    expect(new Set(routes).size).toBe(routes.length);
  });
});

describe("the client", () => {
  const named = (route) => Object.keys(ENDPOINTS).find((name) => ENDPOINTS[name].route === route);
  const comment = { params: { id: ID }, body: { id: ID, text: "Fine tracks" } };
  const postComment = (transport, options) =>
    createApiCaller("https://ski.test", transport)(
      named("POST /sessions/{id}/comments"),
      comment,
      options,
    );
  const answering = (body, status) => async () => Response.json(body, { status });

  test("sends the path, token and body, and resolves with the reply", async () => {
    const echo = async (url, { method, headers, body }) =>
      Response.json({ url, method, headers, body }, { status: 201 });
    expect(await postComment(echo, { token: "abc" })).toEqual({
      url: `https://ski.test/api/sessions/${ID}/comments`,
      method: "POST",
      headers: { "Content-Type": "application/json", Authorization: "Bearer abc" },
      body: JSON.stringify(comment.body),
    });
  });

  test("escapes what users type", async () => {
    const call = createApiCaller("https://ski.test", async (url) => Response.json(url));
    const url = new URL(await call(named("GET /facilities"), { query: { q: "Åre & #1?" } }));
    expect([...url.searchParams]).toEqual([["q", "Åre & #1?"]]);
  });

  test.each([
    ["not_found", 404, true],
    ["report_too_soon", 429, true],
    ["throttled", 429, false],
    ["unavailable", 503, false],
  ])("%s is a refusal", async (code, status, isFinal) => {
    const error = await postComment(answering({ code, message: "No" }, status)).catch((e) => e);
    expect(error).toBeInstanceOf(Refusal);
    expect([error.code, error.isFinal]).toEqual([code, isFinal]);
  });

  test.each([
    ["no network", () => Promise.reject(new TypeError("offline"))],
    ["a Wi-Fi portal's page", async () => new Response("<html>Sign in</html>")],
    ["a Wi-Fi portal's JSON", answering({ ok: true }, 200)],
    ["a proxy's 404", answering({ error: "nope" }, 404)],
    [
      "silence",
      (_, { signal }) => new Promise((_, reject) => signal.addEventListener("abort", reject)),
    ],
  ])("%s is no answer", async (_, transport) => {
    expect(await postComment(transport, { timeoutMs: 5 }).catch((e) => e)).toBeInstanceOf(
      Unreachable,
    );
  });
});
