const SCHEME = 'file://';

export const uriOfPath = (path: string): string =>
  SCHEME + path.split('/').map(encodeURIComponent).join('/');

/** react-native-fs drops the scheme of an address but does not decode the rest. */
export const pathOfUri = (uri: string): string =>
  uri.startsWith(SCHEME) ? decodeURIComponent(uri.slice(SCHEME.length)) : uri;
