/** Returns a function that runs work one piece at a time, in order. A failure holds up nothing. */
export function createTurns() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(work: () => Promise<Result>): Promise<Result> => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}

/** For work that catches up with the latest state: calls made while it runs share one more run. */
export function coalesced(work: () => Promise<void>): () => Promise<void> {
  const inTurn = createTurns();
  let waiting: Promise<void> | null = null;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = null;
      return work();
    }));
}
