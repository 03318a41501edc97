import type { ExportedSession, ServerExport } from "@ski/shared";
import { trackFromText, trackPoints } from "@ski/shared/track";
import { and, eq, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import {
  blocks,
  comments,
  follows,
  groomingEvents,
  kudos,
  reports,
  sessions,
  users,
} from "../db/schema";
import { JsonStream } from "../middleware/reply";
import { getAccount, personFields } from "./accounts";
import { selectComments, toComment } from "./comments";
import type { Actor } from "./context";
import { toGroomingEvent } from "./grooming";
import { selectKudos } from "./kudos";
import { withIsoTime } from "./paging";
import { ownFields, toOwnSession } from "./session-cards";

async function allButSessions(me: Actor): Promise<Omit<ServerExport, "sessions">> {
  const { db, now, userId } = me;
  const people = (other: PgColumn, condition: SQL) =>
    db
      .select(personFields)
      .from(users)
      .innerJoin(other.table, and(eq(other, users.id), condition))
      .orderBy(users.username);
  const profile = await getAccount(me);
  const reported = await db
    .select()
    .from(reports)
    .where(eq(reports.authorId, userId))
    .orderBy(reports.createdAt);
  const groomed = await db
    .select()
    .from(groomingEvents)
    .where(eq(groomingEvents.reporterId, userId))
    .orderBy(groomingEvents.groomedAt);

  return {
    format: 1,
    exportedAt: now.toISOString(),
    profile,
    reports: reported.map((report) => ({
      ...withIsoTime(report),
      authorName: profile.displayName,
    })),
    grooming: groomed.map(toGroomingEvent),
    follows: await people(follows.followeeId, eq(follows.followerId, userId)),
    followers: await people(follows.followerId, eq(follows.followeeId, userId)),
    blocks: await people(blocks.blockedId, eq(blocks.blockerId, userId)),
    comments: (await selectComments(db, eq(comments.authorId, userId))).map(toComment),
    kudos: (await selectKudos(db, eq(kudos.userId, userId))).map(withIsoTime),
  };
}

async function exportedSession(
  { db }: Actor,
  id: string,
  withTrack: boolean,
): Promise<ExportedSession | undefined> {
  const [row] = await db
    .select({ own: ownFields, track: withTrack ? sessions.track : sql<null>`null` })
    .from(sessions)
    .where(eq(sessions.id, id));
  if (!row) return undefined;
  const { preview, ...session } = toOwnSession(row.own);
  return { ...session, track: trackPoints(row.track ? trackFromText(row.track) : []) };
}

/** Years of tracks are hundreds of megabytes as JSON, so sessions are sent one at a time. */
export async function exportAccount(me: Actor, withTracks: boolean): Promise<JsonStream> {
  const head = JSON.stringify(await allButSessions(me));
  const owned = await me.db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.ownerId, me.userId))
    .orderBy(sessions.startedAt, sessions.id);

  async function* pieces() {
    yield `${head.slice(0, -1)},"sessions":[`;
    let separator = "";
    for (const { id } of owned) {
      const session = await exportedSession(me, id, withTracks);
      if (!session) continue;
      yield separator + JSON.stringify(session);
      separator = ",";
    }
    yield "]}";
  }
  return new JsonStream(pieces());
}
