/** "Characters" are Unicode code points after trimming, so an emoji counts once. */
export const countChars = (text: string): number => Array.from(text.trim()).length;

/** PostgreSQL refuses NUL, and half of a surrogate pair is not text. */
export const isStorableText = (text: string): boolean =>
  !text.includes("\0") && !/[\uD800-\uDFFF]/u.test(text);

const UNACCENTED: Record<string, string> = { ø: "o", æ: "a", đ: "d", ŋ: "n", ŧ: "t", ß: "ss" };

/** The form in which names are searched: no case, diacritics or doubled spaces. */
export const foldForSearch = (text: string): string =>
  text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[øæđŋŧß]/g, (letter) => UNACCENTED[letter] ?? letter)
    .replace(/\s+/g, " ")
    .trim();

/** Folded, with a space on each side of every word, so that `includes` can tell where words end. */
export const toSearchWords = (text: string): string =>
  ` ${foldForSearch(text.replace(/[-–/(),]/g, " "))} `;
