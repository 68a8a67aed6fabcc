import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's life, so that memoised children are not drawn again. */
export function useStableCallback<Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
) {
  const latest = useRef(callback);
  useLayoutEffect(() => void (latest.current = callback));
  return useCallback((...args: Args) => latest.current(...args), []);
}
