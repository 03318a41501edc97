// One seeded run: two phones, two accounts and a bad network, beside a record of what was meant.
import { expect } from "bun:test";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { createDisk } from "./disk";
import { createNetwork, settle } from "./network";
import { launchPhone } from "./phone";
import { outing, query } from "./server";

const STEPS = 16;
export const GONE = "gone";

const FATES = [
  ...["delivered", "delivered", "delivered", "slowReply", "slowReply", "lostReply", "lostReply"],
  ...["dropped", "overtaken", "overloaded", "portal", "portalRefusal"],
];

export const describeSession = ({ ownerId, title, visibility }) =>
  `${ownerId} ${title} ${visibility}`;

/** `cast` is two skiers, and a friend whom both follow, with two shared sessions. */
export async function runSync(seed, { server, clock, skiers, friend, friendSessions }, note) {
  const generator = xoroshiro128plus(seed);
  // Its first numbers follow the seed too closely.
  generator.jump();
  const below = (count) => uniformInt(generator, 0, count - 1);
  const pick = (options) => options[below(options.length || 1)];

  /** For each thing, the values that it may end with: one, unless a kill or a race leaves it open. */
  const meant = new Map<string, Set<string>>();
  const deleted = new Map<string, "surely" | "perhaps">();
  const tokens = new Map<string, { userId: string; isRevoked: boolean }>();
  const toggledOn = new Set<string>();
  const comments = [];

  const network = createNetwork((url, init) => {
    if (url.endsWith("/api/sessions")) checkUpload(JSON.parse(init.body), init.headers);
    return server.transport(url, init);
  });

  /** An account may upload only what was saved under it, or added to it on a yes. */
  const owners = new Map<string, Set<string>>();
  function checkUpload({ id, visibility, track }, { Authorization }) {
    expect([...owners.get(id)]).toContain(tokens.get(Authorization.slice(7)).userId);
    if (visibility === "private") expect(track).toBeUndefined();
  }

  const phones = [0, 1].map(() => ({ disk: createDisk(), app: null }));
  const [main, second] = phones;

  async function launch(phone) {
    phone.app?.life.kill();
    network.disconnect(phone);
    phone.app = launchPhone(phone.disk, { transport: network.transportFor(phone), now: clock.now });
    await phone.app.load();
    catchUp(phone);
  }

  function catchUp({ app }) {
    void app.outbox.flush();
    app.library.pull().catch(() => {});
  }

  /** False if the app died before `work` was done. */
  const survives = ({ app }, work) =>
    Promise.race([work.then(() => true), app.life.killed.then(() => false)]);

  async function intend(phone, key, value, work) {
    const isDone = await survives(phone, work);
    meant.set(key, new Set(isDone ? [value] : [...(meant.get(key) ?? [GONE]), value]));
  }

  async function signIn(phone, user) {
    const signedIn = await server.admit(user);
    tokens.set(signedIn.token, { userId: user.id, isRevoked: false });
    if (await survives(phone, phone.app.credentials.enter(signedIn))) catchUp(phone);
  }

  const userOf = (phone) => phone.app.credentials.userId();
  const queue = (phone, key, value, write) =>
    intend(phone, key, value, phone.app.outbox.add(write));

  const actions = {
    async record(phone) {
      const id = crypto.randomUUID();
      const ownerId = userOf(phone);
      const visibility = ownerId ? pick(["private", "followers"]) : "private";
      const choices = { title: `t${clock.now()}`, sport: "skate", trim: null, showEnds: false };
      owners.set(id, new Set([ownerId]));
      const saving = phone.app.library.save(id, outing(clock.now() - 200_000), {
        ...choices,
        visibility,
      });
      await intend(phone, id, describeSession({ ...choices, ownerId, visibility }), saving);
      // A session that is rebuilt from its track alone comes back private.
      if (phone.app.life.isDead)
        meant.get(id).add(describeSession({ ...choices, ownerId, visibility: "private" }));
    },

    async edit(phone) {
      const session = pick(phone.app.library.visible());
      if (!session) return;
      const { id, ownerId, visibility } = session;
      const toggled = { visibility: visibility === "private" ? "followers" : "private" };
      const edit = ownerId && below(2) ? toggled : { title: `t${clock.now()}` };
      const value = describeSession({ ...session, ...edit });
      await intend(phone, id, value, phone.app.library.edit(id, edit));
      // A rename shares nothing: if it finds that the other phone has unshared, that stands.
      if (edit === toggled) toggledOn.add(`${id} ${phones.indexOf(phone)}`);
      else if (toggledOn.has(`${id} ${1 - phones.indexOf(phone)}`))
        meant.get(id).add(describeSession({ ...session, ...edit, visibility: "private" }));
    },

    async remove(phone) {
      const session = pick(phone.app.library.visible());
      if (!session) return;
      const isDone = await survives(phone, phone.app.library.remove(session.id));
      if (deleted.get(session.id) !== "surely")
        deleted.set(session.id, isDone ? "surely" : "perhaps");
    },

    async adopt(phone) {
      const ownerId = userOf(phone);
      if (!ownerId) return;
      const local = phone.app.library.visible().filter(({ syncState }) => syncState === "local");
      for (const { id } of local) owners.get(id).add(ownerId);
      const adopting = phone.app.library.adoptGuestSessions();
      await survives(phone, adopting);
      for (const session of local)
        await intend(phone, session.id, describeSession({ ...session, ownerId }), adopting);
    },

    // Taps on two phones have no order that either could know, so these are the main phone's.
    async tapKudos() {
      const sessionId = pick(friendSessions);
      const key = `kudos ${userOf(main)} ${sessionId}`;
      for (let taps = 1 + below(5); taps > 0 && userOf(main) && !main.app.life.isDead; taps--) {
        const given = !meant.get(key)?.has("given");
        const write = { kind: "kudos", sessionId, ownerId: friend.id, given };
        await queue(main, key, given ? "given" : GONE, write);
        if (below(3) === 0) await moveOnePacket();
      }
    },

    async follow() {
      const person = skiers.find(({ id }) => id !== userOf(main));
      const following = below(3) > 0;
      const write = { kind: "follow", person, following };
      if (userOf(main))
        await queue(main, `follow ${userOf(main)}`, following ? "yes" : GONE, write);
    },

    async comment(phone) {
      if (!userOf(phone)) return;
      const on = {
        sessionId: pick(friendSessions),
        ownerId: friend.id,
        commentId: crypto.randomUUID(),
      };
      const text = `c${clock.now()}`;
      comments.push({ on, phone, authorId: userOf(phone) });
      await queue(phone, on.commentId, `${userOf(phone)} ${text}`, {
        kind: "comment",
        ...on,
        text,
      });
    },

    async deleteComment(phone) {
      const own = pick(
        comments.filter((each) => each.phone === phone && each.authorId === userOf(phone)),
      );
      if (own) await queue(phone, own.on.commentId, GONE, { kind: "deleteComment", ...own.on });
    },

    catchUp,
    restart: launch,
    dieSoon: (phone) => phone.app.life.killAfter(below(4), pick([0, 0.4, 1])),
    toggleLock: (phone) => void (phone.disk.isLocked = !phone.disk.isLocked),
    deliverStragglers: network.deliverStragglers,
    goodSignal: network.drain,

    async revokeTokens() {
      const { id } = pick(skiers);
      await query(`delete from tokens where user_id = '${id}'`);
      for (const token of tokens.values()) token.isRevoked ||= token.userId === id;
    },

    async switchAccount() {
      if (userOf(main) && below(2)) await survives(main, main.app.credentials.leave());
      else await signIn(main, pick(skiers));
    },
  };
  const menu = Object.keys(actions).concat(
    ...["record", "record", "record", "edit", "edit", "edit", "tapKudos", "switchAccount"],
  );

  async function moveOnePacket() {
    await settle();
    if (network.count() === 0) return;
    const fate = pick(FATES);
    note(fate);
    await network.move(below(network.count()), fate);
  }

  /** Neither a locked keychain nor a portal's 401 may pass for a sign-out. */
  function checkExpiry({ app, disk }) {
    const { user, expired } = app.credentials.state.getState();
    if (!expired) return;
    note("expired");
    const token = tokens.get(JSON.parse(disk.secret).token);
    expect(token.isRevoked || token.userId !== user.id).toBe(true);
  }

  for (const phone of phones) await launch(phone);
  if (below(4) > 0) await signIn(main, skiers[0]);
  await signIn(second, skiers[0]);

  for (let step = 0; step < STEPS; step++) {
    clock.advance();
    const name = pick(menu);
    note(name);
    await actions[name](below(3) > 0 ? main : second);
    for (let moves = below(3); moves > 0; moves--) await moveOnePacket();
    for (const phone of phones) {
      await settle();
      if (phone.app.life.isDead) {
        note("killed");
        await launch(phone);
      }
      checkExpiry(phone);
    }
  }

  // The signal comes back, and everyone who has used a phone signs in on it once more.
  for (const phone of phones) {
    phone.disk.isLocked = false;
    phone.app.life.killAfter(Infinity, 0);
  }
  async function comeBack(phone, user) {
    const { expired } = phone.app.credentials.state.getState();
    const token = tokens.get(JSON.parse(phone.disk.secret)?.token);
    const isIn =
      userOf(phone) === user.id && !expired && token.userId === user.id && !token.isRevoked;
    if (isIn) catchUp(phone);
    else await signIn(phone, user);
    await network.drain();
  }
  if ([...tokens.values()].some(({ userId }) => userId === skiers[1].id))
    await comeBack(main, skiers[1]);
  await comeBack(second, skiers[0]);
  await comeBack(main, skiers[0]);
  await network.deliverStragglers();
  for (const phone of [second, main]) await comeBack(phone, skiers[0]);

  for (const [id, how] of deleted)
    meant.set(id, new Set(how === "surely" ? [GONE] : [...meant.get(id), GONE]));
  return { meant, phones };
}
