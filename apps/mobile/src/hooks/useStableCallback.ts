import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Returns a function of constant identity that calls the latest `callback`, so that a memoized row
 * does not re-render for its handler. It must not be called during render.
 */
export function useStableCallback<Parameters extends unknown[], Value>(
  callback: (...parameters: Parameters) => Value,
): (...parameters: Parameters) => Value {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...parameters) => latestCallback.current(...parameters), []);
}
