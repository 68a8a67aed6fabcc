import NetInfo from '@react-native-community/netinfo';
import { createSignal } from '../../signal';
import { foreground } from './foreground';

/** An unknown state counts as connected: trying costs less than holding work back. */
export const connected = createSignal(true);

/** A suspended app misses changes of network, so it asks again whenever it wakes. */
export async function recheckNetwork(): Promise<void> {
  await NetInfo.refresh().catch(() => undefined);
}

// Left alone, NetInfo would poll an address of Google's from the first listener on.
NetInfo.configure({ reachabilityShouldRun: () => false });
NetInfo.addEventListener(state => connected.set(state.isConnected ?? true));
foreground.subscribe(() => void recheckNetwork());
