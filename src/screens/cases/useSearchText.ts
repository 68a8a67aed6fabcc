import { useDeferredValue, useEffect, useEffectEvent, useState } from 'react';
import { MAX_SEARCH_LENGTH } from '../../../domain/schemas/caseFilter';

const ROUTE_UPDATE_DELAY_MS = 400;

/** Typing shows at once, the list follows, and the route catches up when the typing pauses. */
export function useSearchText(inRoute = '', onSettled: (q: string | undefined) => void) {
  const [text, setText] = useState(inRoute);
  const report = useEffectEvent(
    () => text.trim() !== inRoute && onSettled(text.trim() || undefined),
  );
  useEffect(() => setText(typed => (typed.trim() === inRoute ? typed : inRoute)), [inRoute]);
  useEffect(() => {
    const timer = setTimeout(() => report(), ROUTE_UPDATE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  const q = Array.from(useDeferredValue(text).trim()).slice(0, MAX_SEARCH_LENGTH).join('');
  return { text, setText, q: q || undefined };
}
