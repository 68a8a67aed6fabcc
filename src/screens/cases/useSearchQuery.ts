import { useEffect, useEffectEvent, useRef, useState } from 'react';

const ROUTE_UPDATE_DELAY_MS = 400;

/** The list follows each key, and the route catches up when the typing pauses. */
export function useSearchQuery(inRoute: string | undefined, onSettled: (q?: string) => void) {
  const [q, setQ] = useState(inRoute);
  const agreed = useRef(inRoute);
  const report = useEffectEvent(() => q !== inRoute && onSettled((agreed.current = q)));
  useEffect(() => {
    if (inRoute !== agreed.current) setQ((agreed.current = inRoute));
  }, [inRoute]);
  useEffect(() => {
    const timer = setTimeout(() => report(), ROUTE_UPDATE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [q]);
  return [q, setQ] as const;
}
