import type { FlagBody, GroomingBody, Person, ReportBody, RoleRequestBody } from "@ski/shared";

interface OnSession {
  sessionId: string;
  ownerId: string;
}

/** Everything that the app sends to the server, by kind. These are stored: only add to them. */
interface WriteFields {
  /** The body is built when it is sent, so that no track sits in the queue. */
  session: { sessionId: string; title: string };
  deleteSession: { sessionId: string; title: string };
  kudos: OnSession & { given: boolean };
  comment: OnSession & { commentId: string; text: string };
  deleteComment: OnSession & { commentId: string };
  follow: { person: Person; following: boolean };
  confirmFollower: { person: Person };
  removeFollower: { person: Person };
  block: { person: Person; blocked: boolean };
  flag: { body: FlagBody };
  displayName: { displayName: string };
  activitySeen: { upTo: string };
  report: { body: ReportBody; trailName: string };
  grooming: { body: GroomingBody; facilityName: string };
  roleRequest: { body: RoleRequestBody; facilityName: string };
}

export type WriteKind = keyof WriteFields;
export type Write<Kind extends WriteKind = WriteKind> = {
  [Each in Kind]: { kind: Each } & WriteFields[Each];
}[Kind];

/** A write replaces an unsent one with the same subject: the last tap wins. */
export function subjectOf(write: Write): string | null {
  switch (write.kind) {
    case "session":
    case "deleteSession":
      return `session:${write.sessionId}`;
    case "kudos":
      return `kudos:${write.sessionId}`;
    case "comment":
    case "deleteComment":
      return `comment:${write.commentId}`;
    case "follow":
      return `follow:${write.person.id}`;
    case "displayName":
    case "activitySeen":
      return write.kind;
    default:
      return null;
  }
}

function threadOf(write: Write): string | null {
  if ("person" in write) return `person:${write.person.id}`;
  if ("ownerId" in write) return `person:${write.ownerId}`;
  return write.kind === "report" ? `trail:${write.body.trailId}` : null;
}

/** Whether `later` has to wait until `earlier` has got through. */
export function mustFollow(later: Write, earlier: Write): boolean {
  // Someone who was shut out before a session was shared must not glimpse it.
  if (later.kind === "session") return ["block", "removeFollower"].includes(earlier.kind);
  if (earlier.kind === "session" || earlier.kind === "deleteSession") {
    // Nor may someone who is let in afterwards glimpse a map that was taken back.
    if (later.kind === "confirmFollower") return true;
    return later.kind === "comment" && later.sessionId === earlier.sessionId;
  }
  const thread = threadOf(later);
  return thread !== null && thread === threadOf(earlier);
}
