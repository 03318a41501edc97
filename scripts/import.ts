// Turns an OpenStreetMap extract into a catalogue, and loads it into the configured database.
import { readConfig, runCommand, runMain } from "@ski/api";
import { importExtract, readCoverage, type ExtractImport, type Progress } from "@ski/osm";
import { resolve } from "node:path";
import { parseArgs } from "node:util";

const USAGE = `Usage: npm run import -- FILE.osm.pbf [options]

  --elevation FOLDER  .hgt tiles, for the gradients of rollerski routes
  --region NAME       take the whole file as one county of this name
  --coverage FILE     cover other counties than Sweden's
  --samples           load into the database of \`npm start\`
  --dry-run           show what the file holds, and load nothing`;

/** npm runs a script in the project's root, wherever it was typed. */
const asTyped = (path: string) => resolve(process.env.INIT_CWD ?? ".", path);

/** One line that counts up on a terminal, and a line for each quarter in a log. */
function showProgress(): Progress {
  const { isTTY } = process.stderr;
  const notch = isTTY ? 1 : 25;
  let shown = "";
  return (step, done) => {
    const line = `${step}: ${Math.floor((done * 100) / notch) * notch}%`;
    if (line === shown) return;
    shown = line;
    process.stderr.write(isTTY ? `\r${line}${done === 1 ? "\n" : ""}` : `${line}\n`);
  };
}

function summarise({ catalogue: { trails, facilities, towns }, missingCounties }: ExtractImport) {
  const line = (label: string, kind: string) => {
    const ofKind = trails.filter((trail) => trail.kind === kind);
    const metres = ofKind.reduce((sum, trail) => sum + (trail.lengthM ?? 0), 0);
    return `${label}: ${ofKind.length} (${(metres / 1000).toFixed(1)} km)`;
  };
  const carParks = new Set(facilities.flatMap(({ parking }) => parking.map(({ id }) => id)));
  const profiles = trails.filter((trail) => trail.elevationProfile.length > 0);
  return [
    line("Ski trails", "ski"),
    `${line("Rollerski routes", "rollerski")}, ${profiles.length} with gradients`,
    `Facilities: ${facilities.length}, car parks: ${carParks.size}, towns: ${towns.length}`,
    ...missingCounties.map((name) => `Left as it was, as the file lacks its whole border: ${name}`),
  ].join("\n");
}

await runMain(async () => {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      elevation: { type: "string" },
      region: { type: "string" },
      coverage: { type: "string" },
      samples: { type: "boolean" },
      "dry-run": { type: "boolean" },
      help: { type: "boolean" },
    },
  });
  if (options.help) return console.log(USAGE);
  const [file, ...extra] = positionals;
  if (!file || extra.length > 0) throw new Error(USAGE);
  const config = readConfig(process.env, options);

  const result = await importExtract(asTyped(file), {
    region: options.region,
    coverage: options.coverage ? await readCoverage(asTyped(options.coverage)) : undefined,
    elevationFolder: options.elevation && asTyped(options.elevation),
    progress: showProgress(),
  });
  console.log(summarise(result));
  if (options["dry-run"]) return;
  console.error("Loading into the database");
  console.log(await runCommand(config, "load-catalogue", [result.catalogue]));
});
