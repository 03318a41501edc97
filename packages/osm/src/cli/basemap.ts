import { file, write } from "bun";
import { mkdtemp, rename, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { parseArgs } from "node:util";
import { z } from "zod";
import { readArchive, writeArchive } from "../basemap/archive";
import { fullTiles, megabytes, packWithin, tilesNear } from "../basemap/full";
import { countryFeature, starterTiles, townFeature } from "../basemap/starter";
import { detailTiles, extractBounds, pisteSteps, requireTools } from "../basemap/tools";
import { BadInput } from "../errors";

const USAGE = `Usage:
  npm run basemap -- FILE.osm.pbf [--out FILE.pmtiles] [--budget MEGABYTES]
  npm run basemap -- --land COUNTRIES.json --towns TOWNS.geojson [--out FILE.pmtiles]
The first builds the full basemap, the second the starter. See docs/basemap.md.`;

const APP_ASSET = resolve(import.meta.dir, "../../../app/assets/basemap.pmtiles");

/** npm runs scripts in the repository's root; paths are meant from where the operator stands. */
const typedPath = (path: string) => resolve(process.env.INIT_CWD ?? ".", path);

async function inputPath(typed: string): Promise<string> {
  const path = typedPath(typed);
  if (!(await file(path).exists())) throw new BadInput(`There is no file ${path}.`);
  return path;
}

async function readFeatures<Item>(typed: string, feature: z.ZodType<Item>): Promise<Item[]> {
  const json = await file(await inputPath(typed))
    .json()
    .catch((error) => {
      throw new BadInput(`${typed} is not GeoJSON: ${error.message}`);
    });
  const { data, error } = z.object({ features: z.array(feature) }).safeParse(json);
  if (data) return data.features;
  const { path, message } = error.issues[0]!;
  throw new BadInput(`${typed} is wrong at ${path.join(".") || "its top"}: ${message}`);
}

async function buildFull(extract: string, budgetMb: number): Promise<Uint8Array> {
  if (!(budgetMb > 0)) throw new BadInput("--budget takes a number of megabytes.");
  requireTools();
  const workDir = await mkdtemp(join(tmpdir(), "basemap-"));
  try {
    console.error("Checking the extract and finding its ski trails…");
    const bounds = extractBounds(extract);
    const near = tilesNear(pisteSteps(extract, workDir));
    if (near.size === 0) console.error("It has no nordic pistes, so no part will be detailed.");
    console.error("Cutting tiles…");
    const base = await readArchive(await file(APP_ASSET).bytes());
    const tiles = await fullTiles(base, detailTiles(extract, bounds, workDir), near);
    const { archive, leftOut } = packWithin(budgetMb * 1e6, tiles, near);
    if (leftOut) console.error(`To stay within ${budgetMb} MB, it leaves out ${leftOut}.`);
    return archive;
  } finally {
    await rm(workDir, { recursive: true });
  }
}

function readArguments() {
  try {
    return parseArgs({
      allowPositionals: true,
      options: {
        out: { type: "string", default: APP_ASSET },
        budget: { type: "string", default: "100" },
        land: { type: "string" },
        towns: { type: "string" },
      },
    });
  } catch (error) {
    throw new BadInput(`${(error as Error).message}\n${USAGE}`);
  }
}

async function main(): Promise<void> {
  const { values, positionals } = readArguments();
  const { land, towns } = values;
  const [extract] = positionals;
  let archive: Uint8Array;
  if (land && towns && !extract) {
    const tiles = starterTiles(
      await readFeatures(land, countryFeature),
      await readFeatures(towns, townFeature),
    );
    archive = writeArchive(tiles);
  } else if (extract && positionals.length === 1 && !land && !towns) {
    archive = await buildFull(await inputPath(extract), Number(values.budget));
  } else {
    throw new BadInput(USAGE);
  }
  // Written beside its place and then moved, so that a failure leaves the old basemap whole.
  const out = typedPath(values.out);
  await write(`${out}.part`, archive);
  await rename(`${out}.part`, out);
  console.log(`Wrote ${out} (${megabytes(archive.length)}).`);
}

try {
  await main();
} catch (error) {
  if (!(error instanceof BadInput)) throw error;
  console.error(error.message);
  process.exit(1);
}
