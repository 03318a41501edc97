/**
 * Keeps a costly value for as long as its stamp stays the same. The stamp is read from the
 * database on each request, so a change made through another server process is seen at once.
 */
export function createStampedCache<Value>() {
  const entries = new Map<string, { stamp: string; value: Promise<Value> }>();

  return (key: string, stamp: string, build: () => Promise<Value>): Promise<Value> => {
    const kept = entries.get(key);
    if (kept?.stamp === stamp) return kept.value;
    const value = build();
    entries.set(key, { stamp, value });
    value.catch(() => entries.delete(key));
    return value;
  };
}
