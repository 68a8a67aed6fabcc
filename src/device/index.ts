import type { AxiosAdapter } from 'axios';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { Controls } from './controls';
import type { FileStore } from './files';
import type { Locator } from './location';
import type { PushGateway } from './push';
import type { Signal } from '../signal';
import type { KeyValueStore, SecretStore } from './storage';
import type { SystemActions } from './system';

export interface Build {
  /** The office's browser build is for administrators only. */
  audience: 'everyone' | 'office';
  /** Without one, the sign-in form asks for it. */
  serverUrl: string | null;
  allowsPlainHttp: boolean;
  version: string;
}

/** What the app needs in order to keep and send work, with or without a screen. */
export interface CoreDevice {
  build: Build;
  /** The system's language, such as `zh-Hant-HK`. */
  locale: string;
  clock: Clock;
  http: AxiosAdapter;
  storage: KeyValueStore;
  secrets: SecretStore;
  files: FileStore;
  /** Whether there is any network. It says nothing about reaching our server. */
  connected: Signal<boolean>;
  foreground: Signal<boolean>;
  location: Locator;
  push: PushGateway;
}

/** Handed to the app by its entry point: the phone's, the browser's or a stand-in. */
export interface Device extends CoreDevice {
  camera: Camera;
  system: SystemActions;
  controls: Controls;
  /** Keys pressed outside any field or dialog. Absent where there is no keyboard. */
  onKeyPress?: (handler: (key: string) => void) => () => void;
}
