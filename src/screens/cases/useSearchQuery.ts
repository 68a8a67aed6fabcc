import { useEffect, useEffectEvent, useRef, useState } from 'react';

const TYPING_PAUSE_MS = 400;

/** The list follows each key, and the route catches up when the typing pauses. */
export function useSearchQuery(inRoute: string | undefined, onSettled: (q?: string) => void) {
  const [search, setSearch] = useState({ q: inRoute, isTyping: false });
  const agreed = useRef(inRoute);

  const settle = useEffectEvent((q?: string) => {
    setSearch(latest => (latest.q === q ? { q, isTyping: false } : latest));
    agreed.current = q;
    if (q !== inRoute) onSettled(q);
  });

  useEffect(() => {
    if (inRoute !== agreed.current) setSearch({ q: inRoute, isTyping: false });
    agreed.current = inRoute;
  }, [inRoute]);

  useEffect(() => {
    if (!search.isTyping) return;
    const timer = setTimeout(() => settle(search.q), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [search]);

  return { ...search, type: (q?: string) => setSearch({ q, isTyping: true }) };
}
