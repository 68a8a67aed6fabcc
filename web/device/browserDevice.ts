import axios from 'axios';
import { version } from '../../package.json';
import type { Build, Device } from '../../src/device';
import { systemClock } from '../../src/device/clock';
import type { FileStore } from '../../src/device/files';
import type { PushGateway } from '../../src/device/push';
import { createSignal } from '../../src/signal';
import type { SystemActions } from '../../src/device/system';
import { DateControl } from './DateControl';
import { chooseFiles } from './fileChooser';
import { pictureChooser } from './pictures';
import { SheetInput } from './SheetInput';
import { fileStoreOn, keyValueStoreOn, secretStoreOn } from './stores';
import type { Table } from './tables';

function signalFrom(read: () => boolean, events: string[]) {
  const signal = createSignal(read());
  for (const event of events) addEventListener(event, () => signal.set(read()));
  return signal;
}

const follow = (link: Partial<HTMLAnchorElement>) =>
  Object.assign(document.createElement('a'), link).click();

const systemActions = (files: FileStore): SystemActions => ({
  openSettings: () => Promise.reject(new Error('A page cannot open the browser’s settings')),
  dial: async number => follow({ href: `tel:${number}` }),
  copyText: async text => navigator.clipboard.writeText(text),
  async share(shared) {
    for (const { path, name } of shared) follow({ href: await files.uriOf(path), download: name });
  },
  async chooseFile(extensions) {
    const [file] = await chooseFiles(extensions.join(), false);
    return file ? { uri: URL.createObjectURL(file), name: file.name } : null;
  },
});

/** At a desk, alerts show in the Notifications tab alone, as on a phone that has refused them. */
const noSystemAlerts: PushGateway = {
  register: async () => null,
  onMessage: () => () => undefined,
  show: async () => undefined,
  schedule: async () => undefined,
  clear: async () => undefined,
};

function onKeyPress(handler: (key: string) => void) {
  const listener = ({ key, target, altKey, metaKey, ctrlKey }: KeyboardEvent) => {
    const isTyping = target instanceof Element && target.matches('input, textarea, select');
    if (isTyping || altKey || metaKey || ctrlKey || document.querySelector('[aria-modal]')) return;
    handler(key);
  };
  addEventListener('keydown', listener);
  return () => removeEventListener('keydown', listener);
}

export function browserDevice(
  build: Pick<Build, 'audience' | 'serverUrl'>,
  tables: { values: Table<string>; secrets: Table<string>; blobs: Table<File> },
): Device {
  const files = fileStoreOn(tables.blobs);
  return {
    build: { ...build, version, allowsPlainHttp: false },
    locale: navigator.language,
    clock: systemClock,
    http: axios.getAdapter('xhr'),
    storage: keyValueStoreOn(tables.values),
    secrets: secretStoreOn(tables.secrets),
    files,
    connected: signalFrom(() => navigator.onLine, ['online', 'offline']),
    foreground: signalFrom(() => !document.hidden, ['visibilitychange']),
    location: { locate: async () => ({ status: 'unavailable' }) },
    push: noSystemAlerts,
    camera: pictureChooser,
    system: systemActions(files),
    controls: { DateControl, SheetInput },
    onKeyPress,
  };
}
