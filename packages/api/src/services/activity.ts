// Activity is read from the kudos, comments and follows themselves, so it goes when they do.
import type { Activity, Page } from "@ski/shared";
import { and, desc, eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { z } from "zod";
import { preparedQuery } from "../db/database";
import { comments, follows, kudos, sessions, users } from "../db/schema";
import { isShared, noBlockBetween } from "./access";
import { personFields } from "./accounts";
import type { Actor } from "./context";
import { cursorTime, readCursor, ROWS_TO_FETCH, toPage, withIsoTime } from "./paging";

const me = sql.placeholder("me");
const beforeTime = sql`${sql.placeholder("time")}::timestamptz`;
const activityKey = z.tuple([cursorTime, z.string().regex(/^[\w:-]+$/)]);

interface Source {
  kind: Activity["kind"];
  table: SQLWrapper;
  key: SQLWrapper;
  recipient: SQLWrapper;
  actor: SQLWrapper;
  createdAt: SQLWrapper;
  sessionId?: SQLWrapper;
  text?: SQLWrapper;
}

const SOURCES: Source[] = [
  {
    kind: "kudos",
    table: kudos,
    key: sql`${kudos.sessionId} || ':' || ${kudos.userId}`,
    recipient: kudos.recipientId,
    actor: kudos.userId,
    createdAt: kudos.createdAt,
    sessionId: kudos.sessionId,
  },
  {
    kind: "comment",
    table: comments,
    key: comments.id,
    recipient: comments.recipientId,
    actor: comments.authorId,
    createdAt: comments.createdAt,
    sessionId: comments.sessionId,
    text: comments.text,
  },
  {
    kind: "follow",
    table: follows,
    key: follows.followerId,
    recipient: follows.followeeId,
    actor: follows.followerId,
    createdAt: follows.createdAt,
  },
];

/** As much of one source as could be on the page. Sorting by time alone lets the index do it. */
function newestOf({ kind, table, key, recipient, actor, createdAt, sessionId, text }: Source): SQL {
  const kindText = sql.raw(`'${kind}'`);
  const id = sql`(${kindText} || ':' || ${key})`;
  const shown = and(
    sql`${recipient} = ${me} and ${actor} <> ${me}`,
    noBlockBetween(me, actor),
    sessionId && sql`(select ${isShared} from ${sessions} where ${sessions.id} = ${sessionId})`,
    sql`${createdAt} <= ${beforeTime}`,
    sql`(${createdAt} < ${beforeTime} or ${id} < ${sql.placeholder("id")})`,
  );
  return sql`(
    select ${id} as id, ${kindText} as kind, ${actor} as actor_id, ${createdAt} as created_at,
      ${sessionId ?? sql`null::uuid`} as session_id, ${text ?? sql`null::text`} as text
    from ${table} where ${shown}
    order by ${createdAt} desc fetch first ${sql.raw(String(ROWS_TO_FETCH))} rows with ties)`;
}

const activityQuery = preparedQuery((db) => {
  const seenAt = sql`(select activity_seen_at from users where id = ${me})`;
  return db
    .select({
      id: sql<string>`event.id`,
      kind: sql<Activity["kind"]>`event.kind`,
      actor: personFields,
      session: { id: sessions.id, title: sessions.title },
      text: sql<string | null>`event.text`,
      createdAt: sql`event.created_at`.mapWith(kudos.createdAt),
      unread: sql<boolean>`coalesce(event.created_at > ${seenAt}, true)`,
    })
    .from(sql`(${sql.join(SOURCES.map(newestOf), sql` union all `)}) event`)
    .innerJoin(users, eq(users.id, sql`event.actor_id`))
    .leftJoin(sessions, eq(sessions.id, sql`event.session_id`))
    .orderBy(desc(sql`event.created_at`), desc(sql`event.id`))
    .limit(ROWS_TO_FETCH)
    .prepare("activity");
});

export async function listActivity(
  { db, userId }: Actor,
  cursor?: string,
): Promise<Page<Activity>> {
  const [time, id] = readCursor(activityKey, cursor) ?? ["infinity", ""];
  const rows = await activityQuery(db).execute({ me: userId, time, id });
  return toPage(rows, (row) => [row.createdAt, row.id], withIsoTime);
}

/** The mark never moves back, nor past now, where it would hide what is yet to come. */
export async function markActivitySeen({ db, now, userId }: Actor, upTo: string): Promise<void> {
  const seenAt = new Date(Math.min(Date.parse(upTo), now.getTime())).toISOString();
  await db
    .update(users)
    .set({ activitySeenAt: sql`greatest(${users.activitySeenAt}, ${seenAt})` })
    .where(eq(users.id, userId));
}
