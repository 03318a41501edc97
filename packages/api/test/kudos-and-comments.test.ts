import { beforeEach, expect, test } from "bun:test";
import { comments, kudos } from "../src/db/schema";
import { newId, outcome, startApi } from "./support/api";
import { about, allPages, comment, follow, idsOf, share } from "./support/skiing";

let api, asa, bo, cia, session;
beforeEach(async () => {
  api = await startApi();
  [asa, bo, cia] = await Promise.all(["asa", "bosse", "cia"].map((name) => api.signUp(name)));
  await Promise.all([follow(bo, asa), follow(cia, asa)]);
  session = await share(asa);
});

const remove = (skier, { id }) =>
  skier.call("deleteComment", { params: { id: session.id, commentId: id } });

/** Who is in the two lists, checked against the counts on the card. */
async function heardBy(skier) {
  const givers = await allPages(skier, "listKudos", about(session));
  const thread = await allPages(skier, "listComments", about(session));
  expect(await skier.call("getSession", about(session))).toMatchObject({
    kudosCount: givers.length,
    commentCount: thread.length,
  });
  return {
    kudos: givers.map(({ user }) => user.username).sort(),
    comments: thread.map(({ author }) => author.username),
  };
}

async function bothReact() {
  for (const skier of [bo, cia]) {
    await skier.call("giveKudos", about(session));
    await comment(skier, session);
  }
}

test("kudos count once, and taking them back twice is fine", async () => {
  await Promise.all([1, 2, 3].map(() => bo.call("giveKudos", about(session))));
  expect((await bo.call("getFeed")).items).toMatchObject([{ kudosCount: 1, gaveKudos: true }]);
  expect((await cia.call("getFeed")).items).toMatchObject([{ kudosCount: 1, gaveKudos: false }]);
  await bo.call("removeKudos", about(session));
  await bo.call("removeKudos", about(session));
  expect((await bo.call("getFeed")).items).toMatchObject([{ kudosCount: 0, gaveKudos: false }]);
});

test("a comment lands once, and its id is nobody else's to use", async () => {
  const id = newId();
  const [first, second] = await Promise.all([1, 2].map(() => comment(bo, session, "Hej", id)));
  expect(second).toEqual(first);
  expect(await outcome(comment(cia, session, "Mine now", id))).toBe("not_found");
  expect(await allPages(asa, "listComments", about(session))).toEqual([first]);
});

test("a comment may have 1,000 characters, counted as code points after trimming", async () => {
  expect((await comment(bo, session, ` ${"🎿".repeat(1000)}\n`)).text).toBe("🎿".repeat(1000));
  expect(await outcome(comment(bo, session, "a".repeat(1001)))).toBe("invalid");
  expect(await outcome(comment(bo, session, " \n "))).toBe("invalid");
});

test("a thread pages in the order of arrival, and kudos newest first", async () => {
  const written = [];
  const givers = [];
  for (let i = 0; i < 23; i++) {
    const skier = await api.signUp(`skier${i}`);
    await follow(skier, asa);
    written.push(await comment(skier, session), await comment(asa, session));
    await skier.call("giveKudos", about(session));
    givers.unshift(skier.id);
    api.advance(1);
  }
  expect(idsOf(await allPages(bo, "listComments", about(session)))).toEqual(idsOf(written));
  expect((await allPages(bo, "listKudos", about(session))).map(({ user }) => user.id)).toEqual(
    givers,
  );
});

test("a deleted comment stays deleted when it is replayed", async () => {
  const written = await comment(bo, session);
  await remove(asa, written);
  await remove(asa, written);
  expect(await outcome(comment(bo, session, written.text, written.id))).toBe("not_found");
  expect((await heardBy(asa)).comments).toEqual([]);
});

test("a comment that arrives after its own deletion is not posted", async () => {
  const id = newId();
  await remove(bo, { id });
  expect(await outcome(comment(bo, session, "Late", id))).toBe("not_found");
  expect((await heardBy(asa)).comments).toEqual([]);
});

test("an ex-follower can still take back their own words and kudos", async () => {
  const written = await comment(bo, session);
  await bo.call("giveKudos", about(session));
  await asa.call("removeFollower", { params: { userId: bo.id } });
  expect(await comment(bo, session, written.text, written.id)).toEqual(written);
  await remove(bo, written);
  await remove(bo, written);
  await bo.call("removeKudos", about(session));
  expect(await heardBy(asa)).toEqual({ kudos: [], comments: [] });
});

test("unsharing hides kudos and comments, and deleting removes them", async () => {
  await bothReact();
  await share(asa, { id: session.id, visibility: "private" });
  expect(await heardBy(asa)).toEqual({ kudos: [], comments: [] });
  expect(await outcome(comment(asa, session))).toBe("not_allowed");
  await share(asa, { id: session.id });
  expect(await heardBy(asa)).toEqual({ kudos: ["bosse", "cia"], comments: ["bosse", "cia"] });
  await asa.call("deleteSession", about(session));
  expect([await api.db.$count(kudos), await api.db.$count(comments)]).toEqual([0, 0]);
});

test("two followers with a block between them do not see each other", async () => {
  await bothReact();
  await bo.call("block", { params: { userId: cia.id } });
  expect(await heardBy(bo)).toEqual({ kudos: ["bosse"], comments: ["bosse"] });
  expect(await heardBy(cia)).toEqual({ kudos: ["cia"], comments: ["cia"] });
  expect((await heardBy(asa)).comments).toEqual(["bosse", "cia"]);
});

test("someone whom the owner blocks is hidden from every reader", async () => {
  await bothReact();
  await asa.call("block", { params: { userId: bo.id } });
  for (const reader of [asa, cia]) {
    expect(await heardBy(reader)).toEqual({ kudos: ["cia"], comments: ["cia"] });
  }
});
