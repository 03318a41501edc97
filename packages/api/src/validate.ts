import { Refusal } from "@ski/shared";
import type { z } from "zod";

const REASONS_SHOWN = 3;

/** The valid value, or a refusal that names the fields at fault. */
export function validate<Schema extends z.ZodType>(schema: Schema, value: unknown) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const reasons = result.error.issues
    .slice(0, REASONS_SHOWN)
    .map(({ path, message }) => (path.length > 0 ? `${path.join(".")}: ${message}` : message));
  throw new Refusal("invalid", reasons.join("; "));
}
