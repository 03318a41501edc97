import { z } from "zod";
import { LIMITS } from "../limits";
import { instant, typedText, uuid } from "./common";

export const person = z.object({ id: uuid, username: z.string(), displayName: z.string() });
export type Person = z.infer<typeof person>;

/** A person, and how they stand to the signed-in skier. */
export const relation = person.extend({
  followedByMe: z.boolean(),
  followsMe: z.boolean(),
  /** They follow me, and I let them see my maps and trails. */
  confirmedByMe: z.boolean(),
  /** I follow them, and they let me see their maps and trails. */
  confirmedMe: z.boolean(),
});
export type Relation = z.infer<typeof relation>;

export const followBody = z.object({ followeeId: uuid });

export const activity = z.object({
  id: z.string(),
  kind: z.enum(["kudos", "comment", "follow"]),
  actor: person,
  session: z.object({ id: uuid, title: z.string() }).nullable(),
  text: z.string().nullable(),
  createdAt: instant,
  unread: z.boolean(),
});
export type Activity = z.infer<typeof activity>;

export const FLAG_SUBJECTS = ["session", "comment", "person", "report"] as const;
export const FLAG_REASONS = ["spam", "abuse", "privacy", "other"] as const;

/** A complaint to the operator. "Report" on screen; a flag here, since reports are about snow. */
export const flagBody = z.object({
  id: uuid,
  subject: z.enum(FLAG_SUBJECTS),
  subjectId: uuid,
  reason: z.enum(FLAG_REASONS),
  note: typedText(LIMITS.noteChars, 0).optional(),
});
export type FlagBody = z.infer<typeof flagBody>;
