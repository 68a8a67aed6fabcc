import '../web/page.css';
import '../web/spaceBar';
import './panel/workbench.css';
import { useSyncExternalStore } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import type { Device } from '../src/device';
import { runtimeOf } from '../src/runtime';
import { browserDevice } from '../web/device/browserDevice';
import { followApp } from '../web/followApp';
import { FakePushGateway } from './FakePushGateway';
import { AlertBanner } from './panel/AlertBanner';
import { StandInPanel } from './panel/StandInPanel';
import { standInCamera } from './standIns/camera';
import { standInLocator } from './standIns/location';
import { withAirplaneMode } from './standIns/network';
import { openPhoneStorage } from './standIns/phoneStorage';
import { setStandIns, standInSettings } from './standIns/settings';

const browser = browserDevice(
  { audience: 'everyone', serverUrl: `${location.origin}/api` },
  await openPhoneStorage(),
);
const push = new FakePushGateway(() => standInSettings.get().notifications === 'allowed');

const device: Device = {
  ...browser,
  ...withAirplaneMode(browser),
  push,
  camera: standInCamera,
  location: standInLocator,
  system: {
    ...browser.system,
    // As if the user went to Settings and allowed it.
    openSettings: async () => setStandIns({ camera: 'allowed', library: 'allowed' }),
  },
};

// For tests, benchmarks and the console. A narrow window hides the panel.
Object.assign(window, { setStandIns, runtime: runtimeOf(device) });
if (location.search === '?desk') setStandIns({ layout: 'desk' });

const app = <App device={device} />;

function Workbench() {
  const { layout } = useSyncExternalStore(standInSettings.subscribe, standInSettings.get);
  return (
    <>
      <main className={`device ${layout}`}>
        {app}
        <AlertBanner push={push} />
      </main>
      <StandInPanel device={device} />
    </>
  );
}

followApp(device);
createRoot(document.getElementById('root') as HTMLElement).render(<Workbench />);
