import { readFileSync } from "node:fs";
import { hasReferenceData, referencePath } from "../../../tests/reference-data";
import { parseFixLog, readGpx, summarise, summariseTrack } from "../src/track";

export const referenceText = (name: string) => readFileSync(referencePath(name), "utf8");

export const EXPECTED = hasReferenceData ? JSON.parse(referenceText("expected.json")) : {};

export const summaryOfFile = (name: string) =>
  name.endsWith(".gpx")
    ? summariseTrack(readGpx(referenceText(name)).track)
    : summarise(parseFixLog(referenceText(name)));

export const trailsOfFile = (name: string) =>
  JSON.parse(referenceText(name)).features.map(({ properties, geometry }, i) => ({
    id: String(i),
    name: properties.name ?? "Unnamed",
    geometry,
  }));
