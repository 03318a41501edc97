// Most mapped trails are unnamed, or called "Elljusspår" (lit track) or after a road they follow.
// What is added to a name here is in Swedish, like the names around it.
import type { Position } from "@ski/shared";
import type { Draft } from "./draft";
import { apartM, bearing, meanPosition } from "./geometry";

/** "2,5 km", "800 m", "(ca 4.5 km)", "10 / 5 km", "8, 10 km". */
const LENGTH = /\(?(?:\bca )?\d+(?:[.,]\d+)?(?:\s*[/,]\s*\d+(?:[.,]\d+)?)*\s*(?:km|m)\b\)?/gi;

const COMMON_WORD =
  /^((el+jus+|dagljus|motions|(rull)?skid|mil|skol|skogs|terräng|by|kommun|fjäll)?s?(p|sp)år(et)?|elljus|gamla|gula|röda|gröna|blåa?|slingan?|vinterled|kryssled|(teknik|multi|golf|rullskid)banan?|skidtunnel|electric|light|track|cross|country|skiing|trail|world|cup|lysløype|loipe)$/i;

/** Roads, road numbers, and tracks for snowmobiles, dogs or sledges. */
const NOT_A_TRAIL =
  /(väg|vägen|gata|gatan|allé|stigen|veg|vegen|vei|veien|strasse|straße|\bgrv)$|^(skoterled|hundspann|pulkabacke)/i;
const NUMBER_ONLY = /^(väg|[a-z]{1,2})?\s?[\d\s.,;/-]+$/i;

/** One hill or bend of a trail: a name, but not one for a whole facility. */
const PART_OF_A_TRAIL = /(backe|backen|backarna|svängen|kroken)$|anslutning|extraslinga/i;

/** An unnamed tangle longer than this is a network, and nobody skis its length. */
const NETWORK_M = 15_000;

export const withoutLength = (name: string): string =>
  name
    .replace(LENGTH, " ")
    .replace(/\s+/g, " ")
    .replace(/^[\s,/-]+|[\s,/-]+$/g, "");

/** The longest length that a name states, in metres. */
export function statedLengthM(name: string): number | null {
  const lengths = (name.match(LENGTH) ?? []).flatMap((text) =>
    (text.match(/\d+(?:[.,]\d+)?/g) ?? []).map(
      (figure) => Number(figure.replace(",", ".")) * (/km/i.test(text) ? 1000 : 1),
    ),
  );
  return lengths.length > 0 ? Math.max(...lengths) : null;
}

const isCommonName = (name: string) =>
  (withoutLength(name).match(/\p{L}+/gu) ?? []).every((word) => COMMON_WORD.test(word));

const capitalised = (name: string) => name.charAt(0).toUpperCase() + name.slice(1);

const withComma = (value: number, decimals: number) => value.toFixed(decimals).replace(".", ",");

const withLength = (name: string, lengthM: number | null) =>
  lengthM === null || statedLengthM(name) !== null
    ? name
    : `${name} ${lengthM < 950 ? `${Math.round(lengthM / 10) * 10} m` : `${withComma(lengthM / 1000, 1)} km`}`;

export function describeKind({ kind, isAsphaltPath, litTrackOnly }: Draft): string {
  if (kind === "rollerski") return isAsphaltPath ? "asfaltstråk" : "rullskidbana";
  return litTrackOnly ? "elljusspår" : "skidspår";
}

function trailName(draft: Draft): string {
  const { mappedName: name, lengthM } = draft;
  const isNetwork = draft.kind === "ski" && draft.lines.length !== 1 && (lengthM ?? 0) > NETWORK_M;
  const kind = isNetwork ? "Spårsystem" : capitalised(describeKind(draft));
  if (!name || NUMBER_ONLY.test(name)) return withLength(kind, lengthM);
  if (NOT_A_TRAIL.test(name)) return `${kind} vid ${name}`;
  if (!/\p{L}/u.test(withoutLength(name))) return `${kind} ${name}`;
  if (!isCommonName(name)) return capitalised(name);
  return withLength(isNetwork ? kind : capitalised(name), lengthM);
}

/** The trail's name as a facility could bear it, if it says where one is. */
export function facilityNameFrom(name: string | null): string | null {
  if (!name || NUMBER_ONLY.test(name) || isCommonName(name)) return null;
  if (NOT_A_TRAIL.test(name) || PART_OF_A_TRAIL.test(name)) return null;
  return capitalised(withoutLength(name));
}

const COMPASS = ["N", "NO", "O", "SO", "S", "SV", "V", "NV"];
const compassPoint = (from: Position, to: Position) =>
  COMPASS.at(Math.round(bearing(from, to) / (Math.PI / 4)));

/** Adds "(6 km NO)" to a name, in place of any that it has. */
export function withOffset(name: string, from: Position, to: Position, decimals = 0): string {
  const km = withComma(Math.max(apartM(from, to) / 1000, 10 ** -decimals), decimals);
  return `${name.replace(/ \([\d,]+ km [NOSV]+\)$/, "")} (${km} km ${compassPoint(from, to)})`;
}

interface Named {
  name: string;
}

/** Renames the items that share a name, by each qualifier in turn and at last by number. */
export function tellApart<Item extends Named>(
  items: Item[],
  qualifiers: ((item: Item, namesakes: Item[]) => string)[],
): void {
  const numbered = (item: Item, namesakes: Item[]) =>
    `${item.name} #${namesakes.indexOf(item) + 1}`;
  for (const qualify of [...qualifiers, numbered]) {
    for (const namesakes of Map.groupBy(items, ({ name }) => name.toLowerCase()).values()) {
      if (namesakes.length === 1) continue;
      const names = namesakes.map((item) => qualify(item, namesakes));
      namesakes.forEach((item, index) => (item.name = names[index] ?? item.name));
    }
  }
}

/** Names the trails of one facility, so that no two of a kind read the same. */
export function nameTrails(drafts: Draft[]): { draft: Draft; name: string }[] {
  const named = drafts.map((draft) => ({ draft, name: trailName(draft) }));
  for (const ofOneKind of Map.groupBy(named, ({ draft }) => draft.kind).values()) {
    tellApart(ofOneKind, [
      ({ name, draft }) => withLength(name, draft.lengthM),
      ({ name, draft }, namesakes) => {
        const middle = meanPosition(namesakes.map((other) => other.draft.position));
        return `${name} (${compassPoint(middle, draft.position)})`;
      },
    ]);
  }
  return named;
}
