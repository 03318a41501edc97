import { paceOf, type SessionCard, type SessionChange, type SessionDetail } from "@ski/shared";
import { and, eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { preparedQuery, type Database } from "../db/database";
import { comments, follows, kudos, sessions, users } from "../db/schema";
import { isFollow, isHeard, isShared, maySeeSession, noSuchSession } from "./access";
import type { Actor } from "./context";

/** Everything that can tell where a session was, emptied. */
export const NO_PLACE = { track: null, preview: null, ascentM: null, trails: [], splits: [] };

const listedFields = {
  id: sessions.id,
  ownerId: sessions.ownerId,
  sport: sessions.sport,
  title: sessions.title,
  visibility: sessions.visibility,
  startedAt: sessions.startedAt,
  editedAt: sessions.editedAt,
  movingSec: sessions.movingSec,
  elapsedSec: sessions.elapsedSec,
  distanceM: sessions.distanceM,
  ascentM: sessions.ascentM,
  preview: sessions.preview,
};

/** A session as its owner's phones keep it: all but the track. */
export const ownFields = { ...listedFields, trails: sessions.trails, splits: sessions.splits };

type OwnRow = Pick<typeof sessions.$inferSelect, keyof typeof ownFields>;

const derivedFrom = (row: Omit<OwnRow, "splits">) => ({
  startedAt: row.startedAt.toISOString(),
  editedAt: row.editedAt.toISOString(),
  avgPaceSecPerKm: paceOf(row),
  trailIds: row.trails.map((trail) => trail.id),
});

export const toOwnSession = (row: OwnRow): NonNullable<SessionChange["session"]> => ({
  ...row,
  ...derivedFrom(row),
});

/** The parameter of every prepared card query: who is looking. */
export const viewer = sql.placeholder("viewer");

const isHeardHere = (writer: SQLWrapper) => isHeard(viewer, writer, sessions.ownerId);
const kudosHere = sql`${kudos} where ${isShared} and ${kudos.sessionId} = ${sessions.id}`;
const commentsHere = sql`${comments} where ${isShared} and ${comments.sessionId} = ${sessions.id}`;

const cardFields = {
  ...listedFields,
  trails: sessions.leadingTrails,
  username: users.username,
  displayName: users.displayName,
  kudosCount: sql<number>`(select count(*)::int from ${kudosHere} and ${isHeardHere(kudos.userId)})`,
  commentCount: sql<number>`(select count(*)::int from ${commentsHere} and ${isHeardHere(comments.authorId)})`,
  gaveKudos: sql<boolean>`(select count(*) > 0 from ${kudosHere} and ${kudos.userId} = ${viewer})`,
  placeWithheld: sql<boolean>`not coalesce(${follows.confirmed}, ${sessions.ownerId} = ${viewer})`,
};

/** The sessions that meet `condition` and that the viewer may see. */
export const selectCards = (db: Database, condition: SQL) =>
  db
    .select(cardFields)
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.ownerId))
    .leftJoin(follows, isFollow(viewer, sessions.ownerId))
    .where(and(condition, maySeeSession(viewer)));

export type CardRow = Awaited<ReturnType<typeof selectCards>>[number];

export function toCard({ username, displayName, ...stored }: CardRow): SessionCard {
  const { preview, ascentM, trails } = NO_PLACE;
  const row = stored.placeWithheld ? { ...stored, preview, ascentM, trails } : stored;
  return { ...row, ...derivedFrom(row), owner: { id: row.ownerId, username, displayName } };
}

const hasId = eq(sessions.id, sql.placeholder("id"));
const cardById = preparedQuery((db) => selectCards(db, hasId).prepare("card_by_id"));
const placeById = preparedQuery((db) =>
  db
    .select({ track: sessions.track, trails: sessions.trails, splits: sessions.splits })
    .from(sessions)
    .where(hasId)
    .prepare("place_by_id"),
);

export async function getCard({ db, userId }: Actor, id: string): Promise<SessionCard> {
  const [row] = await cardById(db).execute({ id, viewer: userId });
  if (!row) throw noSuchSession();
  return toCard(row);
}

export async function getSession(me: Actor, id: string): Promise<SessionDetail> {
  const card = await getCard(me, id);
  const [place] = card.placeWithheld ? [] : await placeById(me.db).execute({ id });
  const { track, trails, splits } = place ?? NO_PLACE;
  return { ...card, track, splits, trails, trailIds: trails.map((trail) => trail.id) };
}
