const MAX_ENTRY_COUNT = 2000;

/** Caches the results of a pure function by the JSON of its arguments. A full cache is emptied. */
export function memoize<Compute extends (...parameters: never[]) => unknown>(
  compute: Compute,
): Compute {
  const cache = new Map<string, unknown>();
  const computeOnce = (...parameters: never[]): unknown => {
    const key = JSON.stringify(parameters);
    if (!cache.has(key)) {
      if (cache.size === MAX_ENTRY_COUNT) cache.clear();
      cache.set(key, compute(...parameters));
    }
    return cache.get(key);
  };
  return computeOnce as Compute;
}
