import { Platform } from 'react-native';
import { PERMISSIONS, requestMultiple, type Permission } from 'react-native-permissions';
import { accessFrom, type Access } from './permissionResults';

export { openSettings } from 'react-native-permissions';

const { ANDROID, IOS } = PERMISSIONS;

const NEEDED: Record<'camera' | 'location', Permission[]> =
  Platform.OS === 'ios'
    ? { camera: [IOS.CAMERA], location: [IOS.LOCATION_WHEN_IN_USE] }
    : {
        camera: [ANDROID.CAMERA],
        // From version 12, Android ignores a request for the precise location alone.
        location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
      };

/** Prompts only if the user has not decided yet. */
export const askFor = (feature: keyof typeof NEEDED): Promise<Access> =>
  requestMultiple(NEEDED[feature]).then(
    statuses => accessFrom(Object.values(statuses)),
    () => 'unavailable',
  );
