import { z } from "zod";
import { LIMITS } from "../limits";
import { catalogueId, instant, typedText, uuid } from "./common";
import { person } from "./people";

export const SPORTS = ["classic", "skate", "rollerski"] as const;
export const sport = z.enum(SPORTS);
export type Sport = z.infer<typeof sport>;

export const visibility = z.enum(["private", "followers"]);
export type Visibility = z.infer<typeof visibility>;

/** One kilometre of a session; the last one is usually shorter. */
export const split = z.object({
  distanceM: z.number().min(0).max(1000),
  movingSec: z.number().min(0).max(LIMITS.sessionMovingSec),
});
export type Split = z.infer<typeof split>;

/** A trail that a session ran on: the share of it covered (0-1), and whether it leads the list. */
export const skiedTrail = z.object({
  id: catalogueId,
  name: typedText(300),
  share: z.number().min(0).max(1),
  headline: z.boolean(),
});
export type SkiedTrail = z.infer<typeof skiedTrail>;

export const sessionTitle = typedText(LIMITS.titleChars);

/** A track as `trackToText` writes it. */
const trackText = z.string().max(LIMITS.requestBytes);

/** What a session tells without telling where it was. */
const sessionFacts = z.object({
  id: uuid,
  sport,
  title: sessionTitle,
  startedAt: instant,
  movingSec: z.int().min(0).max(LIMITS.sessionMovingSec),
  distanceM: z.number().min(0).max(LIMITS.sessionDistanceM),
  visibility,
});

const sessionExtras = z.object({
  elapsedSec: z.int().min(0).max(2_000_000_000).nullable(),
  ascentM: z.number().min(0).max(1_000_000).nullable(),
  splits: z.array(split).max(LIMITS.sessionDistanceM / 1000 + 1),
  trails: z.array(skiedTrail).max(LIMITS.sessionTrails),
  /** When the owner last changed it, by their phone's clock. The latest change wins. */
  editedAt: instant,
});

/**
 * An optional field that is left out keeps its stored value, so a phone without the track can
 * still rename a session. A private session keeps no track, trails, splits or ascent.
 */
export const sessionBody = sessionFacts.extend(sessionExtras.partial().shape).extend({
  track: trackText.nullable().optional(),
  /** False for an edit made without tapping Share: it cannot undo an unshare made elsewhere. */
  sharesNow: z.boolean().optional(),
});
export type SessionBody = z.infer<typeof sessionBody>;

const storedSession = sessionFacts.extend(sessionExtras.shape).extend({
  ownerId: uuid,
  avgPaceSecPerKm: z.number().nullable(),
  trailIds: z.array(catalogueId),
  /** The track thinned for a small picture, as `previewOf` writes it. */
  preview: z.string().nullable(),
});

export const sessionCard = storedSession.omit({ splits: true }).extend({
  owner: person,
  kudosCount: z.int(),
  commentCount: z.int(),
  gaveKudos: z.boolean(),
  /** The owner has not confirmed this follower, so map and trails are left out. */
  placeWithheld: z.boolean(),
});
export type SessionCard = z.infer<typeof sessionCard>;

export const sessionDetail = sessionCard.extend({
  splits: z.array(split),
  track: trackText.nullable(),
});
export type SessionDetail = z.infer<typeof sessionDetail>;

/** The latest state of one of the skier's own sessions; `session` is null once it is deleted. */
export const sessionChange = z.object({
  id: uuid,
  version: z.int(),
  session: storedSession.nullable(),
});
export type SessionChange = z.infer<typeof sessionChange>;

export const exportedSession = storedSession.omit({ preview: true }).extend({
  track: z.array(
    z.object({
      segment: z.int(),
      lat: z.number(),
      lon: z.number(),
      t: z.number(),
      acc: z.number().optional(),
      alt: z.number().optional(),
    }),
  ),
});
export type ExportedSession = z.infer<typeof exportedSession>;

export const kudos = z.object({ sessionId: uuid, user: person, createdAt: instant });
export type Kudos = z.infer<typeof kudos>;

export const commentText = typedText(LIMITS.commentChars);
export const commentBody = z.object({ id: uuid, text: commentText });

export const sessionComment = commentBody.extend({
  sessionId: uuid,
  authorId: uuid,
  author: person,
  createdAt: instant,
});
export type SessionComment = z.infer<typeof sessionComment>;
