import { ENDPOINTS, Refusal, Unreachable } from "@ski/shared";
import { expect, test } from "bun:test";
import { createCredentials } from "@/services/account/createCredentials";
import { createOutbox } from "@/services/outbox/createOutbox";
import { createSenders } from "@/services/outbox/senders";
import stored from "./fixtures/outbox-1.json";
import storedAccount from "./fixtures/account-1.json";
import { createDisk } from "./support/disk";
import { settle } from "./support/network";
import { launchPhone } from "./support/phone";

const me = JSON.parse(storedAccount.account).user;
const person = (id) => ({ id, username: id, displayName: id });
const kudos = (sessionId, ownerId, given = true) => ({ kind: "kudos", sessionId, ownerId, given });
const upload = (sessionId) => ({ kind: "session", sessionId, title: sessionId });

/** An outbox before a server that answers as `answer` does. It starts offline. */
async function open(answer = () => {}, disk = createDisk()) {
  const { keyValue, tokenStore } = disk.launch();
  const asked = [];
  const callApi = async (name, input) => {
    const request = `${name} ${Object.values(input.params ?? input.body)[0]}`;
    asked.push(request);
    return answer(request, name, input);
  };
  const credentials = createCredentials({ keyValue, tokenStore, callApi });
  let isOnline = false;
  const outbox = createOutbox({
    keyValue,
    credentials,
    senders: createSenders(({ sessionId: id }, call) => call("saveSession", { body: { id } })),
    isOnline: () => isOnline,
    now: Date.now,
    newId: () => crypto.randomUUID(),
  });
  await outbox.load();
  await credentials.enter({ user: me, token: "first" });
  return {
    outbox,
    credentials,
    keyValue,
    async add(...writes) {
      for (const write of writes) await outbox.add(write);
      await settle();
    },
    /** Sends one round, and gives its requests. */
    async round() {
      isOnline = true;
      await outbox.flush();
      isOnline = false;
      return asked.splice(0);
    },
  };
}

const failing = (pattern, error) => (request) => {
  if (pattern.test(request)) throw error;
};
const noSignal = new Unreachable();

test("rapid taps leave one write, the last", async () => {
  const disk = createDisk();
  const { outbox } = await open(undefined, disk);
  await Promise.all([true, false, true, false].map((on) => outbox.add(kudos("s", "o", on))));
  expect(await (await open(undefined, disk)).round()).toEqual(["removeKudos s"]);
});

test("a write that cannot be stored is taken back, and the one that it replaced returns", async () => {
  const disk = createDisk();
  const { outbox, add, round } = await open(undefined, disk);
  await add(kudos("s", "o"));
  disk.isFull = true;
  await expect(outbox.add(kudos("s", "o", false))).rejects.toThrow("No space");
  expect(await round()).toEqual(["giveKudos s"]);
});

test("a refused write keeps its reason, is not retried, and holds up no other", async () => {
  const { outbox, add, round } = await open(failing(/gone/, new Refusal("not_found", "")));
  await add(kudos("gone", "o"), kudos("there", "o"));
  expect(await round()).toEqual(["giveKudos gone", "giveKudos there"]);
  expect(outbox.unsent()).toMatchObject([{ refusal: "not_found" }]);
  expect(await round()).toEqual([]);
  await outbox.retry(outbox.unsent()[0]);
  await settle();
  expect(await round()).toEqual(["giveKudos gone"]);
});

test.each([
  [
    "kudos wait for the follow",
    { kind: "follow", person: person("o"), following: true },
    kudos("s", "o"),
  ],
  ["a share waits for a block", { kind: "block", person: person("o"), blocked: true }, upload("s")],
  ["a share waits for a removal", { kind: "removeFollower", person: person("o") }, upload("s")],
  [
    "letting someone in waits for an unshare",
    upload("s"),
    { kind: "confirmFollower", person: person("o") },
  ],
  [
    "a comment waits for its session",
    upload("s"),
    { kind: "comment", sessionId: "s", ownerId: me.id },
  ],
])("%s", async (_name, earlier, later) => {
  let isDown = true;
  const { add, round } = await open(() => isDown && Promise.reject(noSignal));
  await add(earlier, later);
  const [first, ...more] = await round();
  expect(more).toEqual([]);
  isDown = false;
  expect(await round()).toEqual([first, expect.any(String)]);
});

test("small writes go before uploads", async () => {
  const { add, round } = await open();
  await add(upload("long"), kudos("s", "o"));
  expect(await round()).toEqual(["giveKudos s", "saveSession long"]);
});

test("with no signal a round gives up early, and the next starts with what was not tried", async () => {
  const { add, round } = await open(failing(/bad/, noSignal));
  await add(...["bad1", "bad2", "bad3", "good"].map(upload));
  expect(await round()).toHaveLength(3);
  expect((await round())[0]).toBe("saveSession good");
});

test("writes that the server trips over starve no upload", async () => {
  const { add, round } = await open(failing(/bad/, new Refusal("internal", "")));
  await add(...["bad1", "bad2", "bad3"].map((id) => kudos(id, id)), upload("good"));
  expect(await round()).toContain("saveSession good");
});

test("a delivered write that cannot be removed is not overtaken by its opposite", async () => {
  const { add, round, keyValue } = await open();
  await add(...[true, false].map((blocked) => ({ kind: "block", person: person("o"), blocked })));
  const { remove } = keyValue;
  keyValue.remove = () => Promise.reject(new Error("I/O error"));
  expect(await round()).toEqual(["block o"]);
  keyValue.remove = remove;
  expect(await round()).toEqual(["block o", "unblock o"]);
});

test("a 401 stops the queue, and signing in again sends it all in order", async () => {
  let isRevoked = true;
  const { outbox, credentials, add, round } = await open(
    () => isRevoked && Promise.reject(new Refusal("not_signed_in", "")),
  );
  await add({ kind: "follow", person: person("o"), following: true }, kudos("s", "o"));
  expect(await round()).toEqual(["follow o"]);
  expect(await round()).toEqual([]);
  isRevoked = false;

  await credentials.enter({ user: person("someone-else"), token: "theirs" });
  expect(await round()).toEqual([]);
  expect(outbox.unsent()).toEqual([]);
  await credentials.enter({ user: me, token: "second" });
  expect(await round()).toEqual(["follow o", "giveKudos s"]);
});

test("a reply that comes after a change of account reaches no listener", async () => {
  const reply = Promise.withResolvers();
  const { outbox, credentials, add, round } = await open(() => reply.promise);
  const heard = [];
  outbox.onDelivered("kudos", (write) => heard.push(write));
  await add(kudos("s", "o"));
  const sending = round();
  await settle();
  await credentials.enter({ user: person("someone-else"), token: "theirs" });
  reply.resolve();
  await sending;
  expect(heard).toEqual([]);
  expect(outbox.state.getState().items).toHaveLength(1);
});

test("the first stored format of every kind of write opens, and makes a valid request", async () => {
  const disk = createDisk();
  for (const [key, value] of Object.entries(stored)) disk.rows.set(key, value);
  const invalid = [];
  const { outbox, round } = await open((request, name, input) => {
    const parts = name === "saveSession" ? [] : Object.entries(input);
    if (parts.some(([part, value]) => !ENDPOINTS[name][part].safeParse(value).success))
      invalid.push(request);
  }, disk);
  expect(outbox.unsent()).toHaveLength(16);
  expect(await round()).toHaveLength(15);
  expect(invalid).toEqual([]);
  expect(outbox.unsent()).toMatchObject([{ refusal: "report_too_soon", authorId: null }]);
  expect([...disk.rows.keys()].filter((key) => key.startsWith("outbox:"))).toHaveLength(1);
});

test("the first stored format of the account and its token opens", async () => {
  const disk = createDisk();
  disk.rows.set("account", storedAccount.account);
  disk.secret = storedAccount.token;
  const transport = async (_url, { headers }) => Response.json(headers.Authorization);
  const { credentials, load } = launchPhone(disk, { transport });
  await load();
  expect(credentials.state.getState()).toMatchObject({
    user: { username: "sample-astrid", role: "groomer" },
    expired: false,
  });
  expect(await credentials.callAs(me.id)("getAccount", {})).toBe("Bearer not-a-real-token");
});
