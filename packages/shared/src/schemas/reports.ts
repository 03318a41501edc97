import { z } from "zod";
import { LIMITS } from "../limits";
import { catalogueId, instant, typedText, uuid } from "./common";
import { mode, technique } from "./trails";

export const RATINGS = ["excellent", "good", "fair", "poor", "unskiable"] as const;
export const SURFACES = ["swept", "gravel", "potholes", "leaves"] as const;
export const GLIDES = ["fast", "normal", "slow", "sticky"] as const;

const reportFacts = z.object({ id: uuid, trailId: catalogueId, mode, createdAt: instant });

const observations = z.object({
  rating: z.enum(RATINGS).nullable(),
  surface: z.enum(SURFACES).nullable(),
  snowDepthCm: z.int().min(0).max(LIMITS.snowDepthCm).nullable(),
  glide: z.enum(GLIDES).nullable(),
  comment: typedText(LIMITS.reportCommentChars, 0).nullable(),
});

export const reportBody = reportFacts
  .extend(observations.partial().shape)
  .extend({
    /** Lets the server space out a guest's reports on one trail without knowing the guest. */
    guestKey: typedText(200).optional(),
  })
  .refine(
    (report) =>
      report.mode === "ski" ? report.rating && !report.surface : report.surface && !report.rating,
    "a ski report needs a rating, and a rollerski report a surface",
  );
export type ReportBody = z.infer<typeof reportBody>;

export const conditionReport = reportFacts.extend(observations.shape).extend({
  authorId: uuid.nullable(),
  authorName: z.string().nullable(),
  isOfficial: z.boolean(),
});
export type ConditionReport = z.infer<typeof conditionReport>;

export const groomingBody = z.object({
  id: uuid,
  facilityId: catalogueId,
  trailIds: z.array(catalogueId).min(1).max(LIMITS.groomingTrails),
  technique,
  groomedAt: instant,
});
export type GroomingBody = z.infer<typeof groomingBody>;

export const groomingEvent = groomingBody.extend({ reporterId: uuid });
export type GroomingEvent = z.infer<typeof groomingEvent>;
