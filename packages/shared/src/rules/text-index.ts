/** Texts are filed under their runs of up to this many characters. */
const RUN_CHARS = 3;
/** Bounds memory against searches for what no text holds: past this, the filing starts afresh. */
const MAX_RUNS = 50_000;

/**
 * Returns a function that yields, in their order, the items whose text holds every needle. It looks
 * only among those with the needles' rarest run. A run is filed when first asked for, so that a
 * phone's first search does not wait for a whole index.
 */
export function indexTexts<Item>(items: Item[], textOf: (item: Item) => string) {
  const filed = new Map<string, Item[]>();

  function itemsWith(run: string): Item[] {
    const known = run === "" ? items : filed.get(run);
    if (known) return known;
    const found = itemsWith(run.slice(0, -1)).filter((item) => textOf(item).includes(run));
    if (filed.size >= MAX_RUNS) filed.clear();
    filed.set(run, found);
    return found;
  }

  return function* itemsHolding(...needles: string[]): Generator<Item> {
    let fewest = items;
    for (const needle of needles) {
      for (let at = Math.max(0, needle.length - RUN_CHARS); at >= 0 && fewest.length > 0; at--) {
        const candidates = itemsWith(needle.slice(at, at + RUN_CHARS));
        if (candidates.length < fewest.length) fewest = candidates;
      }
    }
    for (const item of fewest) {
      if (needles.every((needle) => textOf(item).includes(needle))) yield item;
    }
  };
}
