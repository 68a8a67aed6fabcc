import { useRef } from 'react';
import { v4 as newId } from 'uuid';
import { useWorkspace } from '../hooks/contexts';
import type { HttpClient } from './httpClient';
import { STALE_ON } from './queryCache';

/** A write that needs a connection. Trying the same input again reuses its idempotency key. */
export function useOnlineWrite<Input, Reply>(
  send: (http: HttpClient, input: Input, key: string) => Promise<Reply>,
): (input: Input) => Promise<Reply> {
  const { http, queries } = useWorkspace();
  const unsettled = useRef<{ input: string; key: string }>(undefined);

  return async input => {
    const text = JSON.stringify([input]);
    if (unsettled.current?.input !== text) unsettled.current = { input: text, key: newId() };
    const reply = await send(http, input, unsettled.current.key);
    unsettled.current = undefined;
    void queries.invalidateQueries({ queryKey: [STALE_ON.change] });
    return reply;
  };
}
