import { LIMITS } from "@ski/shared";
import { previewOf, trackFromText, trackToText } from "@ski/shared/track";
import { beforeEach, describe, expect, test } from "bun:test";
import { sessions } from "../src/db/schema";
import { newId, outcome, startApi } from "./support/api";
import {
  about,
  allPages,
  drawTrack,
  follow,
  PLACE,
  save,
  sessionBody,
  share,
} from "./support/skiing";

let api, asa;
beforeEach(async () => {
  api = await startApi();
  asa = await api.signUp("asa");
});

const minutesFromNow = (minutes) => new Date(api.now().getTime() + minutes * 60_000).toISOString();
const changesOf = (skier, since = 0) => allPages(skier, "listSessionChanges", { query: { since } });
const ERASED = {
  track: null,
  preview: null,
  ascentM: null,
  trails: [],
  leadingTrails: [],
  splits: [],
};

describe("saving", () => {
  test("a shared session comes back whole, with a preview that the server made", async () => {
    const card = await share(asa, { preview: "made up", elapsedSec: 2000 });
    expect(card).toMatchObject({
      preview: previewOf(trackFromText(PLACE.track)),
      avgPaceSecPerKm: 300,
      elapsedSec: 2000,
      trailIds: ["trail-1"],
      placeWithheld: false,
    });
    expect(await asa.call("getSession", about(card))).toEqual({ ...card, ...PLACE });
  });

  test("a private session stores no place, whatever is sent", async () => {
    await share(asa, { visibility: "private" });
    expect(await api.db.select().from(sessions)).toMatchObject([ERASED]);
  });

  test("unsharing erases the place, and sharing again does not bring it back", async () => {
    const { id } = await share(asa);
    await save(asa, sessionBody({ id, visibility: "private" }));
    expect(await api.db.select().from(sessions)).toMatchObject([ERASED]);
    expect(await save(asa, sessionBody({ id }))).toMatchObject({
      visibility: "followers",
      preview: null,
    });
  });

  test("a field that is left out keeps its value, and null clears it", async () => {
    const { id } = await share(asa);
    await save(asa, sessionBody({ id, title: "Renamed" }));
    expect(await asa.call("getSession", about({ id }))).toMatchObject({
      ...PLACE,
      title: "Renamed",
    });
    await save(asa, sessionBody({ id, track: null }));
    expect(await asa.call("getSession", about({ id }))).toMatchObject({
      track: null,
      preview: null,
    });
  });

  test.each([
    [99.9, 60, "too_short_to_share"],
    [100, 59, "too_short_to_share"],
    [100, 60, "ok"],
  ])("sharing %d m in %d s: %s, new or edited", async (distanceM, movingSec, expected) => {
    expect(await outcome(share(asa, { distanceM, movingSec }))).toBe(expected);
    const { id } = await share(asa, { distanceM, movingSec, visibility: "private" });
    expect(await outcome(share(asa, { id, distanceM, movingSec }))).toBe(expected);
  });

  test("someone else's id is never overwritten, even in a race", async () => {
    const bo = await api.signUp("bosse");
    const id = newId();
    const results = await Promise.all(
      [asa, bo].map((skier) => outcome(share(skier, { id, title: skier.username }))),
    );
    expect(results.toSorted()).toEqual(["not_found", "ok"]);
    const winner = [asa, bo][results.indexOf("ok")];
    expect(await api.db.select().from(sessions)).toMatchObject([
      { ownerId: winner.id, title: winner.username },
    ]);
  });

  test("24 hours at one fix a second upload, and reach a follower unchanged", async () => {
    const bo = await api.signUp("bosse");
    await follow(bo, asa, { confirmed: true });
    const track = trackToText(drawTrack(86_400));
    const card = await share(asa, { track, movingSec: 86_400, distanceM: 300_000 });
    expect((await bo.call("getSession", about(card))).track).toBe(track);
    expect(JSON.stringify(card).length).toBeLessThan(1500);
  });

  test("a card names only the leading trails, headlines first", async () => {
    const trails = Array.from({ length: LIMITS.sessionTrails }, (_, i) => ({
      id: `t${i}`,
      name: `Trail ${i}`,
      share: 0.5,
      headline: i === 400,
    }));
    const card = await share(asa, { trails });
    expect(card.trailIds).toEqual(["t400", "t0", "t1"]);
    expect((await asa.call("getSession", about(card))).trails).toEqual(trails);
  });
});

describe("two phones", () => {
  test("the later edit wins, whichever arrives first", async () => {
    const { id } = await share(asa, { title: "Later", editedAt: minutesFromNow(-1) });
    expect((await share(asa, { id, title: "Earlier", editedAt: minutesFromNow(-2) })).title).toBe(
      "Later",
    );
  });

  test("a clock that runs ahead does not outvote later edits", async () => {
    const { id, editedAt } = await share(asa, { editedAt: "2100-01-01T00:00:00Z" });
    expect(editedAt).toBe(minutesFromNow(0));
    api.advance(1000);
    await share(asa, { id, visibility: "private", editedAt: minutesFromNow(0) });
    api.advance(1000);
    expect((await share(asa, { id, editedAt: minutesFromNow(0) })).visibility).toBe("followers");
  });

  test.each([
    ["a right clock", -1, 0],
    ["the same millisecond", 0, 0],
    ["a clock ahead", 30, 1],
    ["a clock ahead, once its time has passed", 30, 60],
  ])("a replayed share does not undo unsharing: %s", async (_, aheadMin, waitMin) => {
    const sharing = sessionBody({ ...PLACE, editedAt: minutesFromNow(aheadMin) });
    await save(asa, sharing);
    await save(asa, { ...sharing, visibility: "private", editedAt: minutesFromNow(0) });
    api.advance(waitMin * 60_000);
    expect((await save(asa, sharing)).visibility).toBe("private");
    expect(await api.db.select().from(sessions)).toMatchObject([ERASED]);
  });

  test("a replay is no new change", async () => {
    const body = sessionBody({ ...PLACE, editedAt: minutesFromNow(-1) });
    const first = await save(asa, body);
    api.advance(5000);
    expect(await save(asa, body)).toEqual(first);
    expect(await changesOf(asa)).toMatchObject([{ version: 1 }]);
  });

  test.each(["after", "before"])(
    "a session deleted %s its upload never comes back",
    async (order) => {
      const body = sessionBody();
      if (order === "after") await save(asa, body);
      await asa.call("deleteSession", about(body));
      await asa.call("deleteSession", about(body));
      expect(await outcome(save(asa, body))).toBe("session_deleted");
      expect(await changesOf(asa)).toEqual([
        { id: body.id, version: order === "after" ? 2 : 1, session: null },
      ]);
    },
  );

  test("a phone that polls during concurrent changes misses none", async () => {
    const bodies = Array.from({ length: 45 }, () => sessionBody());
    const seen = new Map();
    let since = 0;
    const poll = async () => {
      for (const { id, version, session } of await changesOf(asa, since)) {
        seen.set(id, session !== null);
        since = version;
      }
    };
    let writing = true;
    const writes = Promise.all(
      bodies.map(async (body, i) => {
        await Promise.all([save(asa, body), save(asa, body)]);
        if (i % 3 === 0) await asa.call("deleteSession", about(body));
      }),
    ).finally(() => (writing = false));
    while (writing) await poll();
    await writes;
    await poll();

    expect(seen).toEqual(new Map(bodies.map(({ id }, i) => [id, i % 3 !== 0])));
    expect(since).toBe(45 + 15);
  });
});
