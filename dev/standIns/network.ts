import type { Device } from '../../src/device';
import { createSignal } from '../../src/signal';
import { standInSettings } from './settings';

type Network = Pick<Device, 'http' | 'connected'>;

/** Airplane mode refuses new requests and cuts those in flight. */
export function withAirplaneMode(real: Network): Network {
  const isConnected = () => real.connected.get() && standInSettings.get().airplane === 'off';
  const connected = createSignal(isConnected());
  for (const source of [real.connected, standInSettings])
    source.subscribe(() => connected.set(isConnected()));

  return {
    connected,
    async http(config) {
      if (!connected.get()) throw new Error('Airplane mode');
      const cut = new AbortController();
      const stopWatching = connected.subscribe(() => cut.abort());
      const signal = AbortSignal.any([cut.signal, config.signal as AbortSignal]);
      return real.http({ ...config, signal }).finally(stopWatching);
    },
  };
}
