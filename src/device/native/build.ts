import { TurboModuleRegistry } from 'react-native';
import type { Build } from '..';
import { apiBesideMetro } from './metroHost';

// Written in by babel.config.js.
declare const __TIDEMARK_SERVER_URL__: string | null;
declare const __TIDEMARK_VERSION__: string;

interface SourceCode {
  getConstants(): { scriptURL: string };
}

const bundleUrl = () =>
  TurboModuleRegistry.getEnforcing<SourceCode>('SourceCode').getConstants().scriptURL;

export const build: Build = {
  audience: 'everyone',
  serverUrl: __TIDEMARK_SERVER_URL__ ?? (__DEV__ ? apiBesideMetro(bundleUrl()) : null),
  allowsPlainHttp: __DEV__,
  version: __TIDEMARK_VERSION__,
};
