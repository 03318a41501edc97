// What OpenStreetMap's tags mean for a skier.
import type { MappedTrail } from "@ski/shared";
import type { Tags } from "../pbf/elements";

const MIN_ROLLERSKI_WIDTH_M = 2.5;

const isOneOf = (value: string | undefined, ...options: string[]): boolean =>
  value !== undefined && value.split(";").some((part) => options.includes(part.trim()));

const isAllowed = (value: string | undefined) => isOneOf(value, "yes", "designated", "permissive");

export const nameOf = (tags: Tags): string | null =>
  (tags["piste:name"] ?? tags.name ?? tags["piste:ref"] ?? tags.ref)?.trim() || null;

export function widthOf(tags: Tags): number | null {
  const metres = /^(\d+(?:[.,]\d+)?)\s*m?$/.exec((tags.width ?? tags.est_width ?? "").trim())?.[1];
  return metres ? Number(metres.replace(",", ".")) : null;
}

const isWideEnough = (tags: Tags) => (widthOf(tags) ?? Infinity) >= MIN_ROLLERSKI_WIDTH_M;

export function difficultyOf(parts: Tags[]): MappedTrail["difficulty"] {
  const any = (...grades: string[]) =>
    parts.some((tags) => isOneOf(tags["piste:difficulty"], ...grades));
  if (any("advanced", "expert", "freeride", "extreme")) return "hard";
  if (any("intermediate")) return "medium";
  return any("easy", "novice") ? "easy" : "unknown";
}

export const isNordic = (tags: Tags): boolean =>
  isOneOf(tags["piste:type"], "nordic") && tags["piste:abandoned"] !== "yes" && tags.area !== "yes";

/** Swedish lit exercise tracks are often skied, but mapped as paths with only a telling name. */
export const isLitTrack = (tags: Tags): boolean =>
  tags.name !== undefined &&
  (isOneOf(tags.highway, "path", "track", "footway", "cycleway") || tags.leisure === "track") &&
  (/el+jus+ ?p|elljus/i.test(tags.name) || (tags.lit === "yes" && /motionsspår/i.test(tags.name)));

export const isRollerskiName = (name: string): boolean => /rullskid/i.test(name);

const ROLLERSKI = ["roller_ski", "roller_skiing", "rollerski"];

export const isRollerskiTrack = (tags: Tags): boolean =>
  (isOneOf(tags.sport, ...ROLLERSKI) ||
    isOneOf(tags.route, ...ROLLERSKI) ||
    isOneOf(tags["piste:type"], ...ROLLERSKI) ||
    isAllowed(tags.roller_ski) ||
    (tags.surface === "asphalt" && isRollerskiName(tags.name ?? "") && !isRoad(tags))) &&
  tags.area !== "yes" &&
  isWideEnough(tags);

function isApartFromCars(tags: Tags): boolean {
  if (isAllowed(tags.motor_vehicle) || isAllowed(tags.motorcar)) return false;
  if (tags.highway === "cycleway" || tags.highway === "path") return tags.bicycle !== "no";
  // A pavement is too narrow and too busy, unless it is built for bicycles too.
  return tags.highway === "footway" && isAllowed(tags.bicycle);
}

const isPublic = (tags: Tags) => !isOneOf(tags.access, "private", "no", "permit", "military");

export const isAsphaltPath = (tags: Tags): boolean =>
  tags.surface === "asphalt" &&
  isApartFromCars(tags) &&
  (isPublic(tags) || isAllowed(tags.bicycle)) &&
  tags.area !== "yes" &&
  tags.roller_ski !== "no" &&
  isWideEnough(tags);

const ROAD =
  /^(motorway|trunk|primary|secondary|tertiary|unclassified|residential|living_street|service|busway|road)(_link)?$/;

export const isRoad = (tags: Tags): boolean =>
  tags.highway !== undefined &&
  ROAD.test(tags.highway) &&
  !isOneOf(tags.service, "driveway", "parking_aisle");

export const isCrossingNode = (tags: Tags): boolean =>
  tags.highway === "crossing" || isOneOf(tags.railway, "crossing", "level_crossing");

export const isPublicParking = (tags: Tags): boolean =>
  tags.amenity === "parking" && isPublic(tags);

/** A named ski stadium or area, which gives its name to a facility. */
export const isSkiSite = (tags: Tags): boolean =>
  tags.name !== undefined &&
  (tags.landuse === "winter_sports" ||
    (isOneOf(tags.leisure, "sports_centre", "stadium") &&
      isOneOf(tags.sport, "skiing", "cross_country_skiing", "biathlon", ...ROLLERSKI)));

const TYPICAL_POPULATION = new Map([
  ["city", 50_000],
  ["town", 5000],
  ["village", 300],
  ["hamlet", 20],
]);

/** Undefined for anything that is not a settlement. */
export function populationOf(tags: Tags): number | undefined {
  const typical = TYPICAL_POPULATION.get(tags.place ?? "");
  return typical && (Number(tags.population) > 0 ? Number(tags.population) : typical);
}
