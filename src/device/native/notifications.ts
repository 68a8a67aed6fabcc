import { colors } from '../../theme';
import type { PushGateway, PushMessage } from '../push';

export const channelOf = (silent: boolean) => (silent ? 'reminders' : 'alerts');

export const notificationFor = ({ id, title, body, caseId, silent }: PushMessage) => ({
  id,
  title,
  body,
  // notifee refuses a null among the data.
  ...(caseId && { data: { caseId } }),
  android: {
    channelId: channelOf(silent),
    smallIcon: 'ic_notification',
    color: colors.brand,
    // Without this, a tap would not open the app.
    pressAction: { id: 'default' },
  },
  ios: silent ? { interruptionLevel: 'passive' as const } : { sound: 'default' },
});

interface Tapped {
  id?: string;
  data?: Record<string, unknown>;
}

type TapHandler = Parameters<PushGateway['onMessage']>[0];

/** A tap that launches the app arrives before anyone listens, and often by two routes. */
export function createTapRelay() {
  const handlers = new Set<TapHandler>();
  const answered = new Set<string>();
  let waiting: Parameters<TapHandler>[0] | undefined;

  function deliver() {
    const message = waiting;
    if (!message || handlers.size === 0) return;
    waiting = undefined;
    for (const handler of [...handlers]) handler(message);
  }

  return {
    tapped({ id, data }: Tapped = {}): void {
      if (!id || answered.has(id)) return;
      answered.add(id);
      waiting = { caseId: typeof data?.caseId === 'string' ? data.caseId : null };
      deliver();
    },
    /** A tap removes a notification, so only showing it again allows another. */
    shown: (id: string): void => void answered.delete(id),
    subscribe(handler: TapHandler): () => void {
      handlers.add(handler);
      deliver();
      return () => void handlers.delete(handler);
    },
  };
}
