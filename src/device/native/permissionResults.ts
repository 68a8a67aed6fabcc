import type { PermissionStatus } from 'react-native-permissions';

export type Access = 'allowed' | 'denied' | 'unavailable';

/** Any one of a feature's permissions will do: an approximate location is still a location. */
export function accessFrom(statuses: PermissionStatus[]): Access {
  if (statuses.some(status => status === 'granted' || status === 'limited')) return 'allowed';
  return statuses.every(status => status === 'unavailable') ? 'unavailable' : 'denied';
}
