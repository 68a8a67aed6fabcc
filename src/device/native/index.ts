import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { Device } from '..';
import { systemClock } from '../clock';
import { build } from './build';
import { camera } from './camera';
import { DateControl } from './DateControl';
import { files } from './files';
import { foreground } from './foreground';
import { http } from './http';
import { locale } from './locale';
import { location } from './location';
import { connected } from './network';
import { push } from './push';
import { secrets } from './secrets';
import { storage } from './storage';
import { system } from './system';

export { registerBackgroundFetch } from './backgroundFetch';
export { listenForNotificationTaps } from './push';

export const device: Device = {
  build,
  locale,
  clock: systemClock,
  http,
  storage,
  secrets,
  files,
  connected,
  foreground,
  location,
  push,
  camera,
  system,
  controls: { DateControl, SheetInput: BottomSheetTextInput },
};
