import { SECOND } from '../../domain/dates';
import type { Link } from '../api/exchange';
import { getHealth } from '../api/sync/requests';
import type { CaseShelf } from '../sync/caseShelf';
import type { SyncContext } from '../sync/context';

const RETRY_DELAY = 5 * SECOND;

/**
 * A restored server does not know a later session, and signing out wipes the saved cases, which
 * may then hold the only copy of some work. So that work first moves to "Not sent".
 */
export function createSessionEnd(
  { device, store }: SyncContext,
  link: Link,
  shelf: CaseShelf,
  signOut: (code: string) => void,
) {
  let phase: 'live' | 'ending' | 'closed' = 'live';

  async function rescueThenSignOut(code: string) {
    if (phase === 'closed') return;
    try {
      const isRestored = (await getHealth(link)).epoch !== store.getState().link.epoch;
      if (isRestored) await shelf.forget(Object.keys(store.getState().cases), true);
      signOut(code);
    } catch {
      device.clock.after(RETRY_DELAY, () => void rescueThenSignOut(code));
    }
  }

  return {
    begin(code: string): void {
      if (code !== 'session_expired' || store.getState().link.epoch === null) return signOut(code);
      if (phase !== 'live') return;
      phase = 'ending';
      void rescueThenSignOut(code);
    },
    stop: (): void => void (phase = 'closed'),
  };
}
