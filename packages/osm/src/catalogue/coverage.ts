import { readFile } from "node:fs/promises";
import { z } from "zod";
import sweden from "../../data/coverage.json";
import { BadInput } from "../errors";

const coverage = z.object({
  format: z.literal(1),
  /** OpenStreetMap's admin_level for each. */
  countyLevel: z.int(),
  municipalityLevel: z.int(),
  counties: z.array(z.string().normalize("NFKC").trim()).min(1),
});
export type Coverage = z.infer<typeof coverage>;

export const DEFAULT_COVERAGE = coverage.parse(sweden);

export async function readCoverage(path: string): Promise<Coverage> {
  try {
    return coverage.parse(JSON.parse(new TextDecoder().decode(await readFile(path))));
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new BadInput(`Cannot use ${path} as a coverage file.\n${reason}`, { cause });
  }
}
