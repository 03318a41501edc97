// A shared session with everyone who can stand in some relation to it, and a valid call per route.
import { groomerRoles } from "../../src/db/schema";
import { SAMPLE_CATALOGUE, SAMPLE_FACILITY_ID } from "../../src/samples/catalogue";
import { loadCatalogue } from "../../src/services/catalogue/load";
import { newId, PASSWORD, startApi } from "./api";
import { about, comment, follow, PLACE, sessionBody, share } from "./skiing";

export const ROLES = [
  "owner",
  "confirmed",
  "unconfirmed",
  "former",
  "blocked",
  "stranger",
  "guest",
];
export const SECRETS = {
  title: "Shared title",
  privateTitle: "Private title",
  comment: "Thread text",
};
export const TRAIL_ID = "sample-short";

export async function setScene(options) {
  const api = await startApi(options);
  await loadCatalogue(api.db, SAMPLE_CATALOGUE);
  const people = { guest: { token: null } };
  for (const role of ROLES.slice(0, -1)) people[role] = await api.signUp(role);
  const { owner, confirmed, unconfirmed, former, blocked } = people;
  await api.db.insert(groomerRoles).values({ userId: owner.id, facilityId: SAMPLE_FACILITY_ID });

  for (const skier of [confirmed, former, blocked]) await follow(skier, owner, { confirmed: true });
  await follow(unconfirmed, owner);
  const session = await share(owner, { title: SECRETS.title });
  const hidden = await share(owner, { title: SECRETS.privateTitle, visibility: "private" });
  await confirmed.call("giveKudos", about(session));
  const written = await comment(confirmed, session, SECRETS.comment);
  await owner.call("removeFollower", { params: { userId: former.id } });
  await owner.call("block", { params: { userId: blocked.id } });

  return { api, people, session, hidden, inputs: inputsFor(api, people, session, written) };
}

function inputsFor(api, { owner, unconfirmed }, session, written) {
  const now = api.now().toISOString();
  const page = { query: { cursor: undefined } };
  const theSession = about(session);
  const theOwner = { params: { userId: owner.id } };
  const aFollower = { params: { userId: unconfirmed.id } };
  const theTrail = about({ id: TRAIL_ID });
  const { username, recoveryCode } = owner;
  const facilityId = SAMPLE_FACILITY_ID;

  return {
    signUp: { body: { username: "newcomer", password: PASSWORD, displayName: "New" } },
    signIn: { body: { username, password: PASSWORD } },
    recover: { body: { username, recoveryCode, newPassword: PASSWORD } },
    replaceRecoveryCode: { body: { currentPassword: PASSWORD } },
    changePassword: { body: { currentPassword: PASSWORD, newPassword: PASSWORD } },
    exportAccount: { query: { tracks: "none" } },
    editProfile: { body: { displayName: "Renamed" } },
    saveSession: {
      body: sessionBody({
        ...PLACE,
        id: session.id,
        title: "Edited",
        editedAt: now,
        elapsedSec: 5,
      }),
    },
    getSession: theSession,
    deleteSession: theSession,
    listSessionChanges: { query: { ...page.query, since: 0 } },
    getFeed: page,
    giveKudos: theSession,
    removeKudos: theSession,
    listKudos: { ...theSession, ...page },
    addComment: { ...theSession, body: { id: newId(), text: "Hej" } },
    listComments: { ...theSession, ...page },
    deleteComment: { params: { id: session.id, commentId: written.id } },
    searchPeople: { query: { q: "owner" } },
    getPerson: about(owner),
    listPersonSessions: { ...about(owner), ...page },
    follow: { body: { followeeId: owner.id } },
    unfollow: { body: { followeeId: owner.id } },
    listFollowing: page,
    listFollowers: page,
    confirmFollower: aFollower,
    removeFollower: aFollower,
    block: theOwner,
    unblock: theOwner,
    listBlocks: page,
    listActivity: page,
    markActivitySeen: { body: { upTo: now } },
    flag: {
      body: {
        id: newId(),
        subject: "session",
        subjectId: session.id,
        reason: "spam",
        note: "Note",
      },
    },
    listTrails: { query: { county: "Dalarnas län", kind: "ski" } },
    getTrail: theTrail,
    searchFacilities: { query: { q: "sample" } },
    addReport: {
      body: {
        ...{ id: newId(), trailId: TRAIL_ID, mode: "ski", createdAt: now, rating: "good" },
        ...{ snowDepthCm: 30, glide: "fast", comment: "Fine", guestKey: "key" },
      },
    },
    listReports: { ...theTrail, ...page },
    logGrooming: {
      body: { id: newId(), facilityId, trailIds: [TRAIL_ID], technique: "skate", groomedAt: now },
    },
    requestRole: { body: { id: newId(), facilityId, note: "Note" } },
  };
}
