import { conditionReport, RATINGS, readSnowDepth, SURFACES, type Mode } from "@ski/shared";
import { z } from "zod";
import * as strings from "@/strings";

export type Condition = (typeof RATINGS)[number] | (typeof SURFACES)[number];

export function conditionChips(mode: Mode) {
  const options: readonly Condition[] = mode === "ski" ? RATINGS : SURFACES;
  return { options, labels: strings.reports.conditions, perRow: Math.ceil(options.length / 2) };
}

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
