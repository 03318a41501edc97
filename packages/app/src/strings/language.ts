const LANGUAGE = Intl.DateTimeFormat().resolvedOptions().locale.startsWith("sv") ? "sv" : "en";

export const LOCALE = { en: "en-GB", sv: "sv-SE" }[LANGUAGE];

/** Picks the phone's language. Swedish must have the shape of English, or the type check fails. */
export const translated = <Texts>(texts: { en: Texts; sv: NoInfer<Texts> }): Texts =>
  texts[LANGUAGE];

/** Both languages have one singular and one plural. */
export const counted = (count: number, one: string, many: string): string =>
  `${count} ${count === 1 ? one : many}`;
