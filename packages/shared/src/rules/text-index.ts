/** Texts are filed under their runs of up to this many characters. */
const RUN_CHARS = 3;

/** The texts that hold one run of characters, by their positions in the list. */
interface Run {
  holders: number[];
  /** By the character that follows. Filed when first needed, so no search waits for a whole index. */
  longer?: Map<string, Run>;
}

const NOWHERE: Run = { holders: [] };

function fileLonger(run: string, holders: number[], texts: string[]): Map<string, Run> {
  const longer = new Map<string, Run>();
  for (const index of holders) {
    const text = texts[index] ?? "";
    for (let at = text.indexOf(run); at >= 0; at = text.indexOf(run, at + 1)) {
      const next = text[at + run.length];
      if (next === undefined) break;
      const filed = longer.get(next)?.holders;
      if (!filed) longer.set(next, { holders: [index] });
      else if (filed[filed.length - 1] !== index) filed.push(index);
    }
  }
  return longer;
}

/**
 * Returns a function that yields, in their order, the items whose text holds every needle. It looks
 * only among those with the needles' rarest run.
 */
export function indexTexts<Item>(items: Item[], textOf: (item: Item) => string) {
  const texts = items.map(textOf);
  const everywhere: Run = { holders: items.map((_, index) => index) };

  function find(run: string): Run {
    if (run === "") return everywhere;
    const start = run.slice(0, -1);
    const shorter = find(start);
    shorter.longer ??= fileLonger(start, shorter.holders, texts);
    return shorter.longer.get(run.slice(-1)) ?? NOWHERE;
  }

  return function* itemsHolding(...needles: string[]): Generator<Item> {
    let fewest = everywhere.holders;
    for (const needle of needles) {
      for (let at = Math.max(0, needle.length - RUN_CHARS); at >= 0 && fewest.length > 0; at--) {
        const { holders } = find(needle.slice(at, at + RUN_CHARS));
        if (holders.length < fewest.length) fewest = holders;
      }
    }
    for (const index of fewest) {
      if (needles.every((needle) => texts[index]?.includes(needle))) yield items[index]!;
    }
  };
}
