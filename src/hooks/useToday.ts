import { useCallback, useSyncExternalStore } from 'react';
import { addDays, hongKongDate, hongKongMoment } from '../../domain/dates';
import { useWorkspace } from './contexts';

/** Today in Hong Kong. It moves on at midnight, and on returning to the app. */
export function useToday(): string {
  const { now, device, store } = useWorkspace();
  const subscribe = useCallback(
    (onChange: () => void) => {
      let cancelTimer: () => void;
      const awaitMidnight = () => {
        const midnight = hongKongMoment(addDays(hongKongDate(now()), 1));
        cancelTimer = device.clock.after(midnight - now(), refresh);
      };
      const refresh = () => {
        cancelTimer();
        awaitMidnight();
        onChange();
      };
      awaitMidnight();
      const stops = [device.foreground.subscribe(refresh), store.subscribe(onChange)];
      return () => [...stops, cancelTimer].forEach(stop => stop());
    },
    [now, device, store],
  );
  return useSyncExternalStore(subscribe, () => hongKongDate(now()));
}
