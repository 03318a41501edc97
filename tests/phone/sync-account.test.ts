import { Refusal, serverExport, Unreachable } from "@ski/shared";
import { trackToText } from "@ski/shared/track";
import { expect, test } from "bun:test";
import { createAccess, RecordingOpen } from "@/services/account/createAccess";
import { createDeletion, DeletionUnconfirmed } from "@/services/account/createDeletion";
import { createExport, exportText } from "@/services/account/createExport";
import frozenExport from "./fixtures/export-1.json";
import { createDisk } from "./support/disk";
import { settle } from "./support/network";
import { launchPhone } from "./support/phone";
import { outing, PASSWORD, query, startServer } from "./support/server";

const server = startServer();

/** `link.pass` decides what becomes of each request; `send` hands it to the server. */
async function open(disk = createDisk()) {
  const link = { isOnline: true, pass: (_route, send) => send() };
  const isOnline = () => link.isOnline;
  const transport = (url, init) =>
    link.pass(`${init.method} ${new URL(url).pathname}`, () => server.transport(url, init));
  const phone = launchPhone(disk, { transport, isOnline });
  await phone.load();
  const { keyValue, files } = phone.life;
  const readPhone = () => ({ reports: [], openRecording: null, settings: {} });
  const gather = createExport({ ...phone, isOnline, readPhone, now: Date.now });
  return {
    ...phone,
    disk,
    link,
    account: phone.credentials.state.getState,
    gather,
    exportFile: async () => JSON.parse((await Promise.all(exportText(await gather()))).join("")),
    deleteAll: createDeletion({
      ...phone,
      keyValue,
      files,
      isOnline,
      closeTheRest: async () => {},
      loadFromPhone: phone.load,
    }),
    async ski(title, visibility = "private") {
      const id = crypto.randomUUID();
      const choices = { title, visibility, sport: "skate", trim: null, showEnds: false };
      await phone.library.save(id, outing(Date.now() - 200_000), choices);
      return id;
    },
  };
}

async function signedIn() {
  const [phone, skier] = [await open(), await server.signUp()];
  await phone.credentials.enter(await server.admit(skier.user));
  return { phone, skier };
}

/** Holds back the next reply to `route`. Resolves, once the server has given it, with its release. */
function holdReply({ link }, route) {
  const [answered, released] = [Promise.withResolvers(), Promise.withResolvers()];
  const before = link.pass;
  link.pass = async (each, send) => {
    if (each !== route) return before(each, send);
    link.pass = before;
    const response = await send();
    answered.resolve(async () => (released.resolve(), await settle(), await settle()));
    await released.promise;
    return response;
  };
  return answered.promise;
}

/** The server gets the deletion, and from then on the phone hears nothing. */
function loseSignalOnDeletion({ link }) {
  const lost = () => Promise.reject(new Error("No signal"));
  link.pass = (route, send) =>
    route === "DELETE /api/me" ? ((link.pass = lost), send().then(lost)) : send();
}

const revokeTokens = ({ user }) => query(`delete from tokens where user_id = '${user.id}'`);

async function tablesHolding(...texts) {
  const tables = await query(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> 'spatial_ref_sys'",
  );
  const holding = [];
  for (const { tablename } of tables) {
    const rows = await query(`select 1 from "${tablename}" r where r::text ~ '${texts.join("|")}'`);
    if (rows.length > 0) holding.push(tablename);
  }
  return holding;
}

function expectEmpty({ disk, account, store, outbox }) {
  expect([...disk.rows.keys(), ...disk.contents.keys()]).toEqual([]);
  expect(disk.secret).toBeNull();
  expect([account().user, store.all(), outbox.state.getState().items]).toEqual([null, [], []]);
}

test("signing out revokes the token, and needs no signal", async () => {
  const { phone, skier } = await signedIn();
  const { token } = JSON.parse(phone.disk.secret);
  const revoked = holdReply(phone, "POST /api/auth/sign-out");
  await phone.credentials.leave();
  expect([phone.account().user, phone.disk.secret]).toEqual([null, null]);
  await revoked;
  await expect(phone.callApi("getAccount", {}, { token })).rejects.toThrow(Refusal);
  expect(await skier.call("getAccount")).toEqual(skier.user);
});

test("a late reply about the account undoes neither a rename nor a sign-out", async () => {
  const { phone, skier } = await signedIn();
  await skier.call("editProfile", { body: { displayName: "Older" } });
  for (const change of [
    () => phone.credentials.updateUser({ ...skier.user, displayName: "Newer" }),
    phone.credentials.leave,
  ]) {
    const held = holdReply(phone, "GET /api/me");
    const refreshing = phone.credentials.refresh();
    const release = await held;
    await change();
    const changed = phone.disk.rows.get("account");
    await release();
    await refreshing;
    expect(phone.disk.rows.get("account")).toBe(changed);
  }
});

test("a late 401 for an old token does not expire the new one", async () => {
  const { phone, skier } = await signedIn();
  await revokeTokens(skier);
  const held = holdReply(phone, "GET /api/me");
  const refreshing = phone.credentials.refresh();
  const release = await held;
  await phone.credentials.enter(await server.admit(skier.user));
  await release();
  await refreshing;
  expect(phone.account().expired).toBe(false);
});

test("killed while switching account, the phone sends nothing with the newcomer's token", async () => {
  const [{ phone }, other] = [await signedIn(), await server.signUp()];
  phone.link.isOnline = false;
  await phone.ski("The first skier's");
  phone.life.killAfter(1, 0);
  await Promise.race([phone.credentials.enter(other), phone.life.killed]);

  const restarted = await open(phone.disk);
  await restarted.outbox.flush();
  expect(restarted.account().expired).toBe(true);
  expect(restarted.outbox.unsent()).toHaveLength(1);
  expect((await other.call("exportAccount")).sessions).toEqual([]);
});

test("a list fetched just before a deletion does not bring the session back", async () => {
  const { phone } = await signedIn();
  const id = await phone.ski("Doomed");
  await phone.outbox.flush();
  const held = holdReply(phone, "GET /api/me/sessions");
  const pulling = phone.library.pull();
  const release = await held;
  await phone.library.remove(id);
  await phone.outbox.flush();
  await release();
  await pulling;
  expect(phone.store.all()).toEqual([]);
});

test("under an open recording a guest may sign in, but nobody may switch or leave", async () => {
  const [phone, skier, other] = [await open(), await server.signUp(), await server.signUp()];
  const access = createAccess({ ...phone, isRecordingOpen: () => true });
  const as = ({ user }) => ({ username: user.username, password: PASSWORD });
  await access.signIn(as(skier));
  await access.signIn(as(skier));
  phone.link.pass = () => Promise.reject(new Error("The server must not be asked"));
  await expect(access.signIn(as(other))).rejects.toThrow(RecordingOpen);
  await expect(access.recover(as(other))).rejects.toThrow(RecordingOpen);
  await expect(access.signUp(as(skier))).rejects.toThrow(RecordingOpen);
  await expect(access.signOut()).rejects.toThrow(RecordingOpen);
  expect(phone.account().user.id).toBe(skier.user.id);
});

test("an export has whole tracks, the latest edits, and no deleted session", async () => {
  const { phone, skier } = await signedIn();
  const [shared, doomed] = [await phone.ski("Shared", "followers"), await phone.ski("Doomed")];
  await phone.outbox.flush();
  const [{ track, ...onServer }] = (await skier.call("exportAccount")).sessions.filter(
    ({ id }) => id === shared,
  );
  expect(track.length).toBeLessThan(19);
  await Bun.sleep(2);
  await skier.call("saveSession", {
    body: { ...onServer, title: "Renamed elsewhere", editedAt: undefined },
  });
  phone.link.pass = (route, send) =>
    route.startsWith("GET") ? send() : Promise.reject(new Error());
  await phone.library.remove(doomed);
  await phone.ski("Unsent");

  const file = await phone.exportFile();
  expect(file.sessions.map(({ title, track }) => [title, track.length])).toEqual([
    ["Renamed elsewhere", 19],
    ["Unsent", 19],
  ]);
  expect(file.unsent.map(({ write }) => write.kind)).toEqual(["deleteSession", "session"]);
  expect(file.partial).toBe(false);

  // Whoever reads a file of the first format must be able to read today's.
  expect(serverExport.safeParse(file).success).toBe(true);
  expect(serverExport.safeParse(frozenExport).success).toBe(true);
  for (const part of [(all) => all, (all) => all.sessions[0], (all) => all.unsent[0]])
    expect(part(file)).toContainKeys(Object.keys(part(frozenExport)));
});

test("an export fetches only the tracks that the phone lacks, and reads one at a time", async () => {
  const { phone, skier } = await signedIn();
  await phone.ski("Here", "followers");
  await phone.outbox.flush();
  const elsewhere = { id: crypto.randomUUID(), title: "Elsewhere", visibility: "followers" };
  const [here] = (await skier.call("exportAccount")).sessions;
  const track = trackToText(outing(Date.now()).track);
  await skier.call("saveSession", { body: { ...here, ...elsewhere, track } });

  const asked = [];
  phone.link.pass = (route, send) => (asked.push(route), send());
  phone.disk.fileReads = 0;
  const data = await phone.gather();
  expect(asked.slice(2)).toEqual([`GET /api/sessions/${elsewhere.id}`]);
  expect(phone.disk.fileReads).toBe(0);
  const sessions = await Promise.all(data.sessions.map((read) => read()));
  expect(Object.fromEntries(sessions.map(({ title, track }) => [title, track.length]))).toEqual({
    Here: 19,
    Elsewhere: 19,
  });
});

test("an export holds nothing of another account, and is partial without the server", async () => {
  const { phone, skier } = await signedIn();
  phone.link.isOnline = false;
  await phone.ski("Theirs");
  await phone.credentials.enter(await server.admit((await server.signUp()).user));
  await phone.ski("Mine");
  phone.link.isOnline = true;
  phone.link.pass = async () => new Response("<html>Log in to the Wi-Fi</html>");

  const file = await phone.exportFile();
  expect(file).toMatchObject({ partial: true, sessions: [{ title: "Mine" }] });
  expect(JSON.stringify(file)).not.toMatch(new RegExp(`Theirs|${skier.user.id}`));
});

test("Delete all leaves nothing in any table, nor on the phone", async () => {
  const { phone, skier } = await signedIn();
  const ids = [await phone.ski("One", "followers"), await phone.ski("Two")];
  await phone.library.remove(ids[1]);
  await phone.outbox.flush();
  const traces = [skier.user.id, skier.user.username, ...ids];
  expect(await tablesHolding(...traces)).toContainValues(["users", "sessions", "deleted_sessions"]);
  await phone.deleteAll();
  expect(await tablesHolding(...traces)).toEqual([]);
  expectEmpty(phone);
});

test("replies that are on their way bring nothing back after Delete all", async () => {
  const { phone } = await signedIn();
  const uploaded = holdReply(phone, "POST /api/sessions");
  await phone.ski("On its way");
  const releases = [await uploaded];
  for (const [route, ask] of [
    ["GET /api/me/sessions", phone.library.pull],
    ["GET /api/me", phone.credentials.refresh],
  ]) {
    const held = holdReply(phone, route);
    ask().catch(() => {});
    releases.push(await held);
  }
  await phone.deleteAll();
  for (const release of releases) await release();
  expectEmpty(phone);
});

test("a refused upload brings nothing back after Delete all", async () => {
  const { phone } = await signedIn();
  const refusal = () => Response.json({ code: "too_large", message: "" }, { status: 413 });
  phone.link.pass = async (route, send) => (route === "POST /api/sessions" ? refusal() : send());
  await phone.ski("Refused");
  await phone.outbox.flush();
  expect(phone.outbox.unsent()).toMatchObject([{ refusal: "too_large" }]);
  await phone.deleteAll();
  await settle();
  expectEmpty(phone);
});

test("without the server, or with a revoked token, Delete all deletes nothing", async () => {
  const { phone, skier } = await signedIn();
  await phone.ski("Kept");
  await phone.outbox.flush();
  phone.link.isOnline = false;
  await expect(phone.deleteAll()).rejects.toThrow(Unreachable);
  phone.link.isOnline = true;
  await revokeTokens(skier);
  await expect(phone.deleteAll()).rejects.toThrow(Refusal);
  await expect(phone.deleteAll()).rejects.toThrow(Refusal);
  expect(phone.store.all()).toHaveLength(1);
  expect(await tablesHolding(skier.user.id)).toContain("users");
});

test("a deletion whose reply is lost leaves the phone whole, and is finished after a restart", async () => {
  const { phone } = await signedIn();
  await phone.ski("Kept for now");
  await phone.outbox.flush();
  loseSignalOnDeletion(phone);
  await expect(phone.deleteAll()).rejects.toThrow(DeletionUnconfirmed);
  const restarted = await open(phone.disk);
  expect(restarted.store.all()).toHaveLength(1);
  await restarted.deleteAll();
  expectEmpty(restarted);
});

test("a deletion that never arrived is forgotten, so a later 401 is not taken for it", async () => {
  const { phone, skier } = await signedIn();
  phone.link.pass = (route, send) =>
    route.startsWith("DELETE") ? Promise.reject(new Error()) : send();
  await expect(phone.deleteAll()).rejects.toThrow(DeletionUnconfirmed);
  await phone.credentials.refresh();
  await revokeTokens(skier);
  await expect(phone.deleteAll()).rejects.toThrow(Refusal);
  expect(phone.account().user).toEqual(skier.user);
});

test("killed in any write of Delete all, the next launch can finish it", async () => {
  for (let writes = 0, isDone = false; !isDone; writes++) {
    const { phone, skier } = await signedIn();
    await phone.ski("Doomed");
    await phone.outbox.flush();
    phone.life.killAfter(writes, 0);
    isDone = await Promise.race([phone.deleteAll().then(() => true), phone.life.killed]);
    const restarted = await open(phone.disk);
    if (restarted.account().user) await restarted.deleteAll();
    expectEmpty(restarted);
    expect(await tablesHolding(skier.user.id)).toEqual([]);
  }
});
