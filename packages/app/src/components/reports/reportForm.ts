import { conditionReport, RATINGS, readSnowDepth, SURFACES, type Mode } from "@ski/shared";
import { z } from "zod";

export type Condition = (typeof RATINGS)[number] | (typeof SURFACES)[number];

export const CONDITIONS: Record<Mode, readonly Condition[]> = { ski: RATINGS, rollerski: SURFACES };

const { snowDepthCm, glide, comment } = conditionReport.shape;

export const reportForm = z
  .object({
    condition: z.enum([...RATINGS, ...SURFACES]),
    snowDepthCm: z.string().transform(readSnowDepth).pipe(snowDepthCm),
    glide,
    comment: comment.unwrap().transform((text) => text || null),
  })
  .transform(({ condition, ...details }) => ({
    rating: RATINGS.find((rating) => rating === condition) ?? null,
    surface: SURFACES.find((surface) => surface === condition) ?? null,
    ...details,
  }));

export type ReportFormValues = z.input<typeof reportForm>;
