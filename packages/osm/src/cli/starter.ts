// Rebuilds the starter catalogue that the server ships with. See docs/map-data.md.
import { writeFile } from "node:fs/promises";
import { buildStarter } from "../starter/build-starter";

const CREDIT =
  "Trails © OpenStreetMap contributors, compiled by Amble (oskaradolfsson/utegym-sverige), " +
  "under the Open Database License 1.0. Towns: Statistics Sweden, CC0; their centres: GeoNames, CC BY 4.0.";

const [tracksCsv, boundariesFolder, output] = process.argv.slice(2);
if (!tracksCsv || !boundariesFolder || !output) {
  console.error("Usage: npm run starter -- TRACKS.csv BOUNDARIES_FOLDER OUTPUT.json");
  process.exit(2);
}

const starter = await buildStarter(tracksCsv, boundariesFolder);
// One record to a line, so that a change can be reviewed.
const json = JSON.stringify({ credit: CREDIT, ...starter }).replace(
  /(?<=":\[|\},)(?=\{"(id|name)")/g,
  "\n",
);
await writeFile(output, `${json}\n`);
console.log(
  `${starter.facilities.length} facilities, ${starter.trails.length} trails, ${starter.towns.length} towns`,
);
