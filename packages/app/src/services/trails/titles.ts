import { toSearchWords, type Trail } from "@ski/shared";

type Named = Pick<Trail, "name" | "facilityName" | "town">;

const says = (text: string, phrase: string) => toSearchWords(text).includes(toSearchWords(phrase));

function withoutRepeats(parts: string[]): string {
  const isSaid = (part: string, index: number) =>
    parts.some((other, at) => says(other, part) && (at < index || !says(part, other)));
  return parts.filter((part, index) => part && !isSaid(part, index)).join(", ");
}

/** "Röda spåret, Lugnet, Falun", leaving out a part that another part already says. */
export const trailTitle = ({ name, facilityName, town }: Named): string =>
  withoutRepeats([name, facilityName, town]);

/** The line under a trail's name: "Lugnet, Falun". */
export const trailPlace = ({ name, facilityName, town }: Named): string =>
  says(name, facilityName) ? town : withoutRepeats([facilityName, town]);
