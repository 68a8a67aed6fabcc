import './noEval';
import './page.css';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import type { Device } from '../src/device';
import { browserDevice } from './device/browserDevice';
import { memoryTable, sessionTable } from './device/tables';
import { followAppLanguage } from './pageLanguage';

// An office computer is shared, so nothing outlasts the tab.
const device: Device = browserDevice(
  { audience: 'office', serverUrl: location.origin },
  { values: sessionTable('data:'), secrets: sessionTable('secret:'), blobs: memoryTable() },
);

followAppLanguage(device);
createRoot(document.getElementById('root') as HTMLElement).render(<App device={device} />);
