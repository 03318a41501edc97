// The two programs that read an OSM extract for the full basemap.
import { boundsOf } from "@ski/shared/track";
import type { Bounds, Position } from "@ski/shared";
import { TILE_ZOOMS, type BasemapLayer, type TileAddress } from "@ski/shared/basemap";
import { spawnSync, which, write } from "bun";
import { Database } from "bun:sqlite";
import type { FeatureCollection, LineString } from "geojson";
import { join } from "node:path";
import { BadInput } from "../errors";

function run(...command: string[]): string {
  const { success, stdout, stderr } = spawnSync(command);
  if (!success) throw new BadInput(`${command[0]} failed: ${stderr.toString().trim()}`);
  return stdout.toString();
}

export function requireTools(): void {
  const missing = ["osmium", "tilemaker"].filter((tool) => !which(tool));
  const advice = "On Debian 12: apt install osmium-tool tilemaker";
  if (missing.length > 0) {
    throw new BadInput(`The full basemap needs ${missing.join(" and ")}. ${advice}`);
  }
  // Version 3 calls process.lua in another way.
  if (!/^tilemaker v?2\./.test(spawnSync(["tilemaker", "--help"]).stdout.toString())) {
    throw new BadInput(`The full basemap needs version 2 of tilemaker. ${advice}`);
  }
}

/** Reads the whole file, so that a cut-off or foreign one is refused here. */
export function extractBounds(extract: string): Bounds {
  const { data } = JSON.parse(run("osmium", "fileinfo", "-e", "-j", "-F", "pbf", extract));
  if (data.count.nodes === 0) throw new BadInput(`${extract} holds no map data.`);
  return data.bbox;
}

/** The bounds of each step of each nordic piste, so that a long trail claims only its corridor. */
export function pisteSteps(extract: string, workDir: string): Bounds[] {
  const pistes = join(workDir, "pistes.osm.pbf");
  const tags = ["wr/piste:type=*nordic", "r/route=ski"];
  run("osmium", "tags-filter", "-F", "pbf", "-o", pistes, extract, ...tags);
  const lines: FeatureCollection<LineString> = JSON.parse(
    run("osmium", "export", "-f", "geojson", "-n", "--geometry-types=linestring", pistes),
  );
  return lines.features.flatMap(({ geometry }) => {
    const points = geometry.coordinates as Position[];
    return points.slice(1).map((point, i) => boundsOf([points[i]!, point]));
  });
}

const DETAIL_LAYERS = ["forest", "water", "stream", "road", "place"] satisfies BasemapLayer[];

function tilemakerConfig() {
  const { regional, nearTrails } = TILE_ZOOMS;
  const zooms = { minzoom: regional, maxzoom: nearTrails };
  // In degrees, at the deepest level; it doubles with each level further out.
  const simplify = { simplify_below: nearTrails + 1, simplify_level: 0.000025, simplify_ratio: 2 };
  return {
    layers: Object.fromEntries(DETAIL_LAYERS.map((layer) => [layer, { ...zooms, ...simplify }])),
    settings: {
      ...zooms,
      basezoom: nearTrails,
      combine_below: nearTrails + 1,
      include_ids: false,
      compress: "none",
      name: "detail",
      version: "1",
      description: "",
    },
  };
}

/** Cuts the whole extract into uncompressed tiles, and yields them one at a time. */
export async function* detailTiles(extract: string, bounds: Bounds, workDir: string) {
  const [config, output] = [join(workDir, "config.json"), join(workDir, "detail.mbtiles")];
  await write(config, JSON.stringify(tilemakerConfig()));
  run(
    "tilemaker",
    `--input=${extract}`,
    `--output=${output}`,
    `--config=${config}`,
    `--process=${join(import.meta.dir, "process.lua")}`,
    `--bbox=${bounds.join(",")}`,
    `--store=${join(workDir, "store")}`,
    "--skip-integrity",
  );
  using db = new Database(output, { readonly: true });
  // MBTiles counts rows from the south.
  yield* db
    .query<TileAddress & { data: Uint8Array }, []>(
      `select zoom_level z, tile_column x, (1 << zoom_level) - 1 - tile_row y, tile_data data
       from tiles`,
    )
    .iterate();
}
