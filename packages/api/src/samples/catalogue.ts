import { PROFILE_STEP_M, type Catalogue, type MappedTrail, type Point } from "@ski/shared";
import { lineLengthM } from "@ski/shared/track";
import { curveThrough, heightAt, positionAt, walk, type Spot } from "./terrain";

export const SAMPLE_FACILITY_ID = "sample-stadium";

// The loops are put together from legs, so that they share the way out and the way home.
const WAY_OUT = curveThrough([0, 0], [130, 60], [230, 190], [390, 230], [500, 350], [640, 400]);
const SHORTCUT = curveThrough(
  [640, 400],
  [790, 370],
  [880, 240],
  [820, 110],
  [870, -30],
  [760, -170],
);
const WAY_HOME = curveThrough(
  [760, -170],
  [610, -250],
  [470, -170],
  [320, -210],
  [150, -150],
  [20, -110],
  [-40, -50],
  [0, 0],
);
const CLIMB = curveThrough(
  [640, 400],
  [720, 540],
  [690, 700],
  [830, 830],
  [1020, 790],
  [1160, 900],
  [1340, 860],
);
const RIDGE = curveThrough(
  [1340, 860],
  [1470, 720],
  [1400, 540],
  [1530, 390],
  [1490, 190],
  [1370, 60],
);
const DESCENT = curveThrough(
  [1370, 60],
  [1330, -110],
  [1190, -230],
  [1040, -140],
  [900, -130],
  [760, -170],
);
const OUTBACK = curveThrough(
  [1340, 860],
  [1480, 980],
  [1470, 1190],
  [1640, 1380],
  [1900, 1340],
  [2090, 1480],
  [2340, 1390],
  [2400, 1140],
  [2250, 950],
  [2380, 740],
  [2620, 620],
  [2640, 350],
  [2420, 200],
  [2330, -40],
  [2080, -110],
  [1930, 100],
  [1740, 210],
  [1560, 90],
  [1370, 60],
);

const joined = (...legs: Spot[][]) => legs.flatMap((leg, i) => leg.slice(i === 0 ? 0 : 1));

export interface SampleRoute extends Pick<MappedTrail, "id" | "name" | "kind" | "difficulty"> {
  line: Spot[];
}

export const ROUTES = {
  short: {
    id: "sample-short",
    name: "Sample short loop",
    kind: "ski",
    difficulty: "easy",
    line: joined(WAY_OUT, SHORTCUT, WAY_HOME),
  },
  ridge: {
    id: "sample-ridge",
    name: "Sample ridge loop",
    kind: "ski",
    difficulty: "medium",
    line: joined(WAY_OUT, CLIMB, RIDGE, DESCENT, WAY_HOME),
  },
  long: {
    id: "sample-long",
    name: "Sample long loop",
    kind: "ski",
    difficulty: "hard",
    line: joined(WAY_OUT, CLIMB, OUTBACK, DESCENT, WAY_HOME),
  },
  asphalt: {
    id: "sample-rollerski",
    name: "Sample rollerski route",
    kind: "rollerski",
    difficulty: "unknown",
    line: curveThrough(
      [-150, -120],
      [-330, -380],
      [-380, -760],
      [-620, -1120],
      [-700, -1600],
      [-1040, -1980],
      [-1150, -2480],
      [-1480, -2900],
    ),
  },
} satisfies Record<string, SampleRoute>;

const pointAt = (spot: Spot): Point => ({ type: "Point", coordinates: positionAt(spot) });

function toTrail({ line, ...route }: SampleRoute): MappedTrail {
  const coordinates = line.map(positionAt);
  const isAsphalt = route.kind === "rollerski";
  return {
    ...route,
    osmId: "",
    facilityId: SAMPLE_FACILITY_ID,
    lengthM: Math.round(lineLengthM(coordinates)),
    geometry: { type: "LineString", coordinates },
    location: pointAt(line[0] ?? [0, 0]),
    elevationProfile: walk(line, () => PROFILE_STEP_M).map(
      (spot) => Math.round(heightAt(spot) * 10) / 10,
    ),
    crossings: isAsphalt
      ? walk(line, () => 950)
          .slice(1)
          .map(pointAt)
      : [],
    widthM: isAsphalt ? 3 : null,
    litTrackOnly: false,
  };
}

export const SAMPLE_CATALOGUE: Catalogue = {
  format: 1,
  source: "sample",
  facilities: [
    {
      id: SAMPLE_FACILITY_ID,
      name: "Sample ski stadium",
      town: "Orsa",
      county: "Dalarnas län",
      center: pointAt([0, 0]),
      parking: [{ id: "sample-parking", name: "Sample car park", location: pointAt([-140, 30]) }],
    },
  ],
  trails: Object.values(ROUTES).map(toTrail),
  towns: [],
};
