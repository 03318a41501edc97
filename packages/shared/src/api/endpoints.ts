import { z } from "zod";
import { LIMITS } from "../limits";
import {
  account,
  issuedCode,
  newCodeBody,
  passwordBody,
  profileBody,
  recoverBody,
  roleRequestBody,
  signedIn,
  signedInWithCode,
  signInBody,
  signUpBody,
} from "../schemas/account";
import { catalogueId, instant, pageOf, pageQuery, typedText, uuid } from "../schemas/common";
import { serverExport } from "../schemas/export";
import { activity, flagBody, followBody, person, relation } from "../schemas/people";
import { conditionReport, groomingBody, groomingEvent, reportBody } from "../schemas/reports";
import {
  commentBody,
  kudos,
  sessionBody,
  sessionCard,
  sessionChange,
  sessionComment,
  sessionDetail,
} from "../schemas/sessions";
import { county, facility, groomingState, mode, trail } from "../schemas/trails";

export interface Endpoint {
  /** Method and path under /api, with `{name}` for each of `params`. */
  route: `${"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} /${string}`;
  summary: string;
  /** A bearer token is required unless this says otherwise. */
  auth?: "none" | "optional";
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Without one, the answer is 204. */
  reply?: z.ZodType;
  /** Answers 201 rather than 200, also when a replay finds the thing already made. */
  creates?: true;
}

const byId = z.object({ id: uuid });
const byUser = z.object({ userId: uuid });
const byCatalogueId = z.object({ id: catalogueId });
const searchQuery = z.object({ q: typedText(LIMITS.searchChars, 0).default("") });

const health = z.object({
  status: z.literal("ok"),
  /** Present only on a server started with sample data. */
  samples: z
    .object({
      accounts: z.array(z.object({ username: z.string(), password: z.string() })),
      trailId: catalogueId,
    })
    .optional(),
});

const accountEndpoints = {
  signUp: {
    route: "POST /auth/sign-up",
    summary: "Create an account",
    auth: "none",
    body: signUpBody,
    reply: signedInWithCode,
    creates: true,
  },
  signIn: {
    route: "POST /auth/sign-in",
    summary: "Get a token",
    auth: "none",
    body: signInBody,
    reply: signedIn,
  },
  recover: {
    route: "POST /auth/recover",
    summary: "Set a new password with the recovery code, revoking every token",
    auth: "none",
    body: recoverBody,
    reply: signedInWithCode,
  },
  signOut: { route: "POST /auth/sign-out", summary: "Revoke this token" },
  changePassword: {
    route: "POST /auth/password",
    summary: "Change password, revoking other tokens",
    body: passwordBody,
  },
  replaceRecoveryCode: {
    route: "POST /auth/recovery-code",
    summary: "Get a new recovery code with the password, ending the old one",
    body: newCodeBody,
    reply: issuedCode,
  },
  getAccount: { route: "GET /me", summary: "The signed-in account", reply: account },
  editProfile: {
    route: "PATCH /me",
    summary: "Change the display name",
    body: profileBody,
    reply: account,
  },
  deleteAccount: { route: "DELETE /me", summary: "Delete the account and all its records" },
  exportAccount: {
    route: "GET /export",
    summary: "All the account's data; with tracks=none, every track is left empty",
    query: z.object({ tracks: z.enum(["whole", "none"]).default("whole") }),
    reply: serverExport,
  },
} as const satisfies Record<string, Endpoint>;

const sessionEndpoints = {
  saveSession: {
    route: "POST /sessions",
    summary: "Create or update a session",
    body: sessionBody,
    reply: sessionCard,
    creates: true,
  },
  getSession: {
    route: "GET /sessions/{id}",
    summary: "One session, for its owner or a follower",
    params: byId,
    reply: sessionDetail,
  },
  deleteSession: {
    route: "DELETE /sessions/{id}",
    summary: "Delete a session with its kudos and comments",
    params: byId,
  },
  listSessionChanges: {
    route: "GET /me/sessions",
    summary: "Own sessions changed or deleted since a version, oldest change first",
    query: pageQuery.extend({ since: z.coerce.number<number>().int().min(0).default(0) }),
    reply: pageOf(sessionChange),
  },
  getFeed: {
    route: "GET /feed",
    summary: "Shared sessions of followed skiers, newest first",
    query: pageQuery,
    reply: pageOf(sessionCard),
  },
  giveKudos: { route: "PUT /sessions/{id}/kudos", summary: "Give kudos", params: byId },
  removeKudos: { route: "DELETE /sessions/{id}/kudos", summary: "Take kudos back", params: byId },
  listKudos: {
    route: "GET /sessions/{id}/kudos",
    summary: "Who gave kudos, newest first",
    params: byId,
    query: pageQuery,
    reply: pageOf(kudos),
  },
  addComment: {
    route: "POST /sessions/{id}/comments",
    summary: "Comment on a session",
    params: byId,
    body: commentBody,
    reply: sessionComment,
    creates: true,
  },
  listComments: {
    route: "GET /sessions/{id}/comments",
    summary: "A session's comments, oldest first",
    params: byId,
    query: pageQuery,
    reply: pageOf(sessionComment),
  },
  deleteComment: {
    route: "DELETE /sessions/{id}/comments/{commentId}",
    summary: "Delete a comment, as its author or the session's owner",
    params: byId.extend({ commentId: uuid }),
  },
} as const satisfies Record<string, Endpoint>;

const peopleEndpoints = {
  searchPeople: {
    route: "GET /people",
    summary: "Search skiers by display name or username",
    query: searchQuery,
    reply: pageOf(relation),
  },
  getPerson: { route: "GET /people/{id}", summary: "One skier", params: byId, reply: relation },
  listPersonSessions: {
    route: "GET /people/{id}/sessions",
    summary: "A skier's shared sessions, for them and their followers",
    params: byId,
    query: pageQuery,
    reply: pageOf(sessionCard),
  },
  follow: { route: "POST /follows", summary: "Follow a skier", body: followBody },
  unfollow: { route: "DELETE /follows", summary: "Stop following a skier", body: followBody },
  listFollowing: {
    route: "GET /me/following",
    summary: "Skiers I follow",
    query: pageQuery,
    reply: pageOf(relation),
  },
  listFollowers: {
    route: "GET /me/followers",
    summary: "My followers, unconfirmed ones first",
    query: pageQuery,
    reply: pageOf(relation),
  },
  confirmFollower: {
    route: "PUT /me/followers/{userId}",
    summary: "Let a follower see my maps and trails",
    params: byUser,
  },
  removeFollower: {
    route: "DELETE /me/followers/{userId}",
    summary: "Remove a follower",
    params: byUser,
  },
  block: { route: "PUT /blocks/{userId}", summary: "Block a skier", params: byUser },
  unblock: { route: "DELETE /blocks/{userId}", summary: "Unblock a skier", params: byUser },
  listBlocks: {
    route: "GET /blocks",
    summary: "Skiers I have blocked",
    query: pageQuery,
    reply: pageOf(person),
  },
  listActivity: {
    route: "GET /activity",
    summary: "Kudos, comments and followers I have received, newest first",
    query: pageQuery,
    reply: pageOf(activity),
  },
  markActivitySeen: {
    route: "POST /activity/seen",
    summary: "Mark activity up to a time as read",
    body: z.object({ upTo: instant }),
  },
  flag: {
    route: "POST /flags",
    summary: "Report a session, comment, person or condition report to the operator",
    auth: "optional",
    body: flagBody,
  },
} as const satisfies Record<string, Endpoint>;

const trailEndpoints = {
  listCounties: {
    route: "GET /counties",
    summary: "The counties that have trails",
    auth: "none",
    reply: pageOf(county),
  },
  listTrails: {
    route: "GET /trails",
    summary: "A county's trails, with their facilities and parking",
    auth: "none",
    query: z.object({ county: typedText(LIMITS.searchChars), kind: mode.optional() }),
    reply: pageOf(trail).extend({ facilities: z.array(facility) }),
  },
  getTrail: {
    route: "GET /trails/{id}",
    summary: "One trail",
    auth: "none",
    params: byCatalogueId,
    reply: trail,
  },
  searchFacilities: {
    route: "GET /facilities",
    summary: "Search facilities by name or town",
    auth: "none",
    query: searchQuery,
    reply: pageOf(facility).extend({ notCovered: z.boolean() }),
  },
} as const satisfies Record<string, Endpoint>;

const reportEndpoints = {
  addReport: {
    route: "POST /reports",
    summary: "Report conditions on a trail",
    auth: "optional",
    body: reportBody,
    reply: conditionReport,
    creates: true,
  },
  listReports: {
    route: "GET /trails/{id}/reports",
    summary: "A trail's reports of the last 14 days",
    auth: "optional",
    params: byCatalogueId,
    query: pageQuery,
    reply: pageOf(conditionReport),
  },
  logGrooming: {
    route: "POST /grooming",
    summary: "Log grooming, as a groomer of the facility",
    body: groomingBody,
    reply: groomingEvent,
    creates: true,
  },
  listGrooming: {
    route: "GET /grooming",
    summary: "The latest grooming of every trail that has any",
    auth: "none",
    reply: pageOf(groomingState.extend({ trailId: catalogueId })),
  },
  requestRole: {
    route: "POST /me/role-requests",
    summary: "Ask for the groomer role at a facility",
    body: roleRequestBody,
  },
} as const satisfies Record<string, Endpoint>;

/** The whole API. The server's routes, the OpenAPI document and the client all come from it. */
export const ENDPOINTS = {
  health: { route: "GET /health", summary: "200 once ready", auth: "none", reply: health },
  ...accountEndpoints,
  ...sessionEndpoints,
  ...peopleEndpoints,
  ...trailEndpoints,
  ...reportEndpoints,
} as const satisfies Record<string, Endpoint>;

export type EndpointName = keyof typeof ENDPOINTS;

type Part = "params" | "query" | "body";
type Definition<Name extends EndpointName> = (typeof ENDPOINTS)[Name];

/** What a caller passes. */
export type InputOf<Name extends EndpointName> = {
  [Key in Part & keyof Definition<Name>]: z.input<Definition<Name>[Key]>;
};

/** What a handler receives, once validated. */
export type ValidInputOf<Name extends EndpointName> = {
  [Key in Part & keyof Definition<Name>]: z.output<Definition<Name>[Key]>;
};

export type ReplyOf<Name extends EndpointName> =
  Definition<Name> extends { reply: infer Reply } ? z.output<Reply> : void;

export function splitRoute({ route }: Endpoint): { method: string; path: string } {
  const space = route.indexOf(" ");
  return { method: route.slice(0, space), path: route.slice(space + 1) };
}
