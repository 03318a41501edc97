import { foldForSearch, type Trail } from "@ski/shared";

type Named = Pick<Trail, "name" | "facilityName" | "town">;

const wordsOf = (text: string) => ` ${foldForSearch(text.replace(/[-–/(),]/g, " "))} `;
const says = (text: string, phrase: string) => wordsOf(text).includes(wordsOf(phrase));

/** "Röda spåret, Lugnet, Falun", leaving out a part that another part already says. */
export function trailTitle({ name, facilityName, town }: Named): string {
  const parts = [name, facilityName, town].filter(Boolean);
  const isSaid = (part: string, index: number) =>
    parts.some((other, at) => says(other, part) && (at < index || !says(part, other)));
  return parts.filter((part, index) => !isSaid(part, index)).join(", ");
}
