import { ENDPOINTS, errorReply, LIMITS, splitRoute } from "@ski/shared";
import { beforeAll, expect, test } from "bun:test";
import { sql } from "drizzle-orm";
import fc from "fast-check";
import { createApp } from "../src/app";
import { sessions } from "../src/db/schema";
import { inRolledBack, newId, outcome, PASSWORD } from "./support/api";
import { setScene } from "./support/scene";
import { PLACE, sessionBody, share } from "./support/skiing";

const cursorOf = (key) => Buffer.from(JSON.stringify(key)).toString("base64url");

const ODD_TEXT = [
  ...["", " ", "a\0b", "'; drop table users; --", "%", "\\", "{}", "__proto__", "🎿".repeat(3000)],
  ...["-1", "1e400", "99999999999999", "0000-01-01T00:00:00Z", "2027-02-30T00:00:00Z"],
  ...["2027-01-15T08:00:00.123456789+23:59", "00000000-0000-0000-0000-000000000000"],
  ...[2 ** 53 - 1, -1, ["2027-01-15T08:00:00+23:59", newId()], ["2027-01-15T08:00:00Z", "\0"]].map(
    cursorOf,
  ),
];
const ODD_JSON = [
  ...ODD_TEXT,
  "\ud800",
  undefined,
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  1e308,
  5e-324,
  [],
  [null],
  {},
];

let scene;
beforeAll(async () => {
  scene = await setScene({ requestsPerMinute: Infinity });
});

async function send(name, { params = {}, query = {}, body }, init = {}) {
  const { method, path } = splitRoute(ENDPOINTS[name]);
  const filled = path.replace(/\{(\w+)\}/g, (_, key) => encodeURIComponent(params[key]));
  const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value != null));
  const response = await scene.api.app.request(`/api${filled}?${search}`, {
    method,
    body: JSON.stringify(body),
    ...init,
    headers: { Authorization: `Bearer ${scene.people.owner.token}`, ...init.headers },
  });
  return { status: response.status, ...(!response.ok && errorReply.parse(await response.json())) };
}

/** Copies of a value, each with one field somewhere in it replaced by one of `odd`. */
function* spoilt(value, odd) {
  for (const [key, inner] of Object.entries(value ?? {})) {
    const nested = typeof inner === "object" ? spoilt(inner, odd) : [];
    for (const replacement of [...odd, ...nested]) {
      yield Object.assign(structuredClone(value), { [key]: replacement });
    }
  }
}

const takingBodies = Object.keys(ENDPOINTS).filter((name) => ENDPOINTS[name].body);

test.each(takingBodies)(
  "%s refuses a body that is not a JSON object, or is too large",
  async (name) => {
    const deep = "[".repeat(100_000) + "]".repeat(100_000);
    for (const body of ["", "{", "null", "[]", "7", deep, new Uint8Array([0xff, 0, 0xfe])]) {
      expect(await send(name, scene.inputs[name], { body })).toMatchObject({ status: 422 });
    }
    const body = " ".repeat(LIMITS.requestBytes + 1);
    expect(await send(name, scene.inputs[name], { body })).toMatchObject({ code: "too_large" });
  },
);

test("a compressed body is refused without being unpacked", async () => {
  const init = {
    body: Bun.gzipSync(new Uint8Array(50e6)),
    headers: { "Content-Encoding": "gzip" },
  };
  expect(await send("saveSession", {}, init)).toMatchObject({
    status: 422,
    message: expect.stringContaining("Compressed"),
  });
});

test("a refusal names the field", async () => {
  const { message } = await send("saveSession", { body: sessionBody({ title: "a\0" }) });
  expect(message).toBe("title: holds a character that cannot be stored");
});

test("a broken track is refused with a reason, and nothing is stored", async () => {
  const { owner } = scene.people;
  const before = await scene.api.db.$count(sessions);
  const bomb = Buffer.concat([Buffer.of(1), Bun.deflateSync(new Uint8Array(100e6))]);
  for (const track of ["", "not base64!", PLACE.track.slice(0, 200), bomb.toString("base64")]) {
    expect(await send("saveSession", { body: sessionBody({ track }) })).toMatchObject({
      status: 422,
      message: expect.stringContaining("The track"),
    });
  }
  expect(await scene.api.db.$count(sessions)).toBe(before);

  const bytes = Buffer.from(PLACE.track, "base64");
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), async (at, byte) => {
      const track = Buffer.from(bytes)
        .fill(byte, at, at + 1)
        .toString("base64");
      expect(["ok", "invalid"]).toContain(await outcome(share(owner, { track })));
    }),
    { seed: 1, numRuns: 50 },
  );
});

test("logs name the route and the fault, and hold nothing that was sent", async () => {
  const { people, session, inputs } = scene;
  const logs = [];
  await inRolledBack(async (tx) => {
    // PostgreSQL's own message for this quotes the text that it could not convert.
    await tx.execute(sql`alter table comments alter text type integer using 0`);
    const response = await createApp({ db: tx, log: (line) => logs.push(line) }).request(
      `/api/sessions/${session.id}/comments`,
      {
        method: "POST",
        headers: { Authorization: `Bearer ${people.owner.token}` },
        body: JSON.stringify({ ...inputs.addComment.body, text: "Hemma\n    at 61.2345" }),
      },
    );
    expect(await response.json()).toEqual({
      code: "internal",
      message: "Something went wrong on the server.",
    });
  });

  expect(logs).toEqual([
    expect.stringMatching(/^POST \/api\/sessions\/:id\/comments internal: .*22P02\n +at /),
  ]);
  for (const secret of [
    "Hemma",
    "61.2345",
    people.owner.token,
    people.owner.id,
    session.id,
    PASSWORD,
  ]) {
    expect(logs[0]).not.toContain(secret);
  }
});

const takingInput = Object.keys(ENDPOINTS).filter((name) => {
  const { params, query, body } = ENDPOINTS[name];
  return params ?? query ?? body;
});

// Recovering revokes the token that the others use.
test.each([...takingInput.filter((name) => name !== "recover"), "recover"])(
  "no odd value in any field of %s gives a server error",
  async (name) => {
    const valid = scene.inputs[name];
    for (const part of Object.keys(valid)) {
      for (const value of spoilt(valid[part], part === "body" ? ODD_JSON : ODD_TEXT)) {
        // A replay would be answered before its fields reached the database.
        if (part === "body" && valid.body.id && value.id === valid.body.id) value.id = newId();
        scene.api.advance(LIMITS.reportIntervalMs * 2);
        const { status, code } = await send(name, { ...valid, [part]: value });
        if (status >= 500 || code === "not_signed_in")
          throw new Error(`${status}: ${JSON.stringify(value)}`);
      }
    }
    expect(scene.api.logs).toEqual([]);
  },
);
