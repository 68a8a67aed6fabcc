import './noEval';
import './page.css';
import './spaceBar';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import type { Device } from '../src/device';
import { browserDevice } from './device/browserDevice';
import { memoryTable, sessionTable } from './device/tables';
import { followApp } from './followApp';

// An office computer is shared, so nothing outlasts the tab.
const device: Device = browserDevice(
  { audience: 'office', serverUrl: location.origin },
  { values: sessionTable('data:'), secrets: sessionTable('secret:'), blobs: memoryTable() },
);

followApp(device);
createRoot(document.getElementById('root') as HTMLElement).render(<App device={device} />);
