import { createApiCaller, ENDPOINTS } from "@ski/shared";
import { beforeAll, expect, test } from "bun:test";
import { createApp } from "../src/app";
import { sessions } from "../src/db/schema";
import { inRolledBack, outcome } from "./support/api";
import { ROLES, SECRETS, setScene } from "./support/scene";
import { PLACE } from "./support/skiing";

const [OK, GONE, NO, OUT] = ["ok", "not_found", "not_allowed", "not_signed_in"];

// Columns: owner, confirmed, unconfirmed, former, blocked, stranger, guest.
const ANYONE = [OK, OK, OK, OK, OK, OK, OK];
const SIGNED_IN = [OK, OK, OK, OK, OK, OK, OUT];
const OWNER_AND_FOLLOWERS = [OK, OK, OK, GONE, GONE, GONE, OUT];
const OWNER = [OK, GONE, GONE, GONE, GONE, GONE, OUT];

const ACCESS = {
  health: ANYONE,
  signUp: ANYONE,
  signIn: ANYONE,
  recover: ANYONE,
  signOut: SIGNED_IN,
  changePassword: SIGNED_IN,
  replaceRecoveryCode: SIGNED_IN,
  getAccount: SIGNED_IN,
  editProfile: SIGNED_IN,
  deleteAccount: SIGNED_IN,
  exportAccount: SIGNED_IN,
  saveSession: OWNER,
  getSession: OWNER_AND_FOLLOWERS,
  deleteSession: OWNER,
  listSessionChanges: SIGNED_IN,
  getFeed: SIGNED_IN,
  giveKudos: [NO, OK, OK, GONE, GONE, GONE, OUT],
  removeKudos: OWNER_AND_FOLLOWERS,
  listKudos: OWNER_AND_FOLLOWERS,
  addComment: OWNER_AND_FOLLOWERS,
  listComments: OWNER_AND_FOLLOWERS,
  deleteComment: [OK, OK, NO, GONE, GONE, GONE, OUT],
  searchPeople: SIGNED_IN,
  getPerson: [OK, OK, OK, OK, GONE, OK, OUT],
  listPersonSessions: OWNER_AND_FOLLOWERS,
  follow: [NO, OK, OK, OK, GONE, OK, OUT],
  unfollow: SIGNED_IN,
  listFollowing: SIGNED_IN,
  listFollowers: SIGNED_IN,
  confirmFollower: OWNER,
  removeFollower: SIGNED_IN,
  block: [NO, OK, OK, OK, OK, OK, OUT],
  unblock: SIGNED_IN,
  listBlocks: SIGNED_IN,
  listActivity: SIGNED_IN,
  markActivitySeen: SIGNED_IN,
  flag: OWNER_AND_FOLLOWERS,
  listCounties: ANYONE,
  listTrails: ANYONE,
  getTrail: ANYONE,
  searchFacilities: ANYONE,
  addReport: ANYONE,
  listReports: ANYONE,
  logGrooming: [OK, ...Array(5).fill("not_groomer"), OUT],
  listGrooming: ANYONE,
  requestRole: SIGNED_IN,
};

let scene;
beforeAll(async () => {
  scene = await setScene();
});

/** What must never be in a reply to this role, whatever the route. */
function secretsFrom(role) {
  const place = [PLACE.track, scene.session.preview, PLACE.trails[0].name, PLACE.trails[0].id];
  if (role === "owner") return [];
  if (role === "confirmed") return [SECRETS.privateTitle];
  if (role === "unconfirmed") return [SECRETS.privateTitle, ...place];
  return [...Object.values(SECRETS), ...place];
}

/** Calls in a transaction that is rolled back, so that every call meets the same scene. */
async function attempt(role, name, input) {
  let result;
  await inRolledBack(async (tx) => {
    const app = createApp({ db: tx, clock: scene.api.now });
    const call = createApiCaller("http://api.test", async (url, init) => app.request(url, init));
    const before = await tx.select().from(sessions).orderBy(sessions.id);
    const reply = call(name, input, scene.people[role]);
    result = await outcome(reply);

    const text = JSON.stringify(await reply.catch((error) => error.message)) ?? "";
    for (const secret of secretsFrom(role)) expect(text).not.toContain(secret);
    if (role !== "owner")
      expect(await tx.select().from(sessions).orderBy(sessions.id)).toEqual(before);
  });
  return result;
}

async function expectOutcomes(name, input, expected) {
  const outcomes = {};
  for (const role of ROLES) outcomes[role] = await attempt(role, name, input);
  expect(outcomes).toEqual(Object.fromEntries(ROLES.map((role, i) => [role, expected[i]])));
}

test("the table has every route", () => {
  expect(Object.keys(ACCESS).sort()).toEqual(Object.keys(ENDPOINTS).sort());
});

test.each(Object.keys(ACCESS))("%s", (name) =>
  expectOutcomes(name, scene.inputs[name] ?? {}, ACCESS[name]),
);

test.each(
  Object.keys(ENDPOINTS).filter((name) => ENDPOINTS[name].route.includes(" /sessions/{id}")),
)("%s finds a private session only for its owner", (name) => {
  const { params, ...rest } = scene.inputs[name];
  const [, ...others] = OWNER;
  const forOwner = ["giveKudos", "addComment"].includes(name) ? NO : OK;
  return expectOutcomes(name, { ...rest, params: { ...params, id: scene.hidden.id } }, [
    forOwner,
    ...others,
  ]);
});
