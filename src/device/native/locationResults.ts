import type { GeoOptions, GeoPosition, getCurrentPosition } from 'react-native-geolocation-service';
import { MINUTE, SECOND } from '../../../domain/dates';
import type { LocationResult } from '../location';

type GetPosition = typeof getCurrentPosition;

const PERMISSION_DENIED = 1;

const BY_SATELLITE: GeoOptions = {
  accuracy: { android: 'high', ios: 'nearestTenMeters' },
  timeout: 11 * SECOND,
  maximumAge: 30 * SECOND,
};

// Satellites seldom reach the inside of a block of flats. Wi-Fi and phone masts do.
const BY_NETWORK: GeoOptions = {
  accuracy: { android: 'balanced', ios: 'hundredMeters' },
  timeout: 3 * SECOND,
  maximumAge: 5 * MINUTE,
};

function resultOf({ coords, timestamp }: GeoPosition): LocationResult {
  const { latitude: lat, longitude: lng, accuracy: accuracyM } = coords;
  // A negative accuracy is how iOS marks coordinates as invalid.
  if (accuracyM < 0) return { status: 'unavailable' };
  return { status: 'recorded', lat, lng, accuracyM, takenAt: timestamp };
}

const attempt = (getPosition: GetPosition, options: GeoOptions) =>
  new Promise<LocationResult>(resolve =>
    getPosition(
      position => resolve(resultOf(position)),
      ({ code }) => resolve({ status: code === PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      // The library's other way, through Play services, crashes beside their version 21.
      { ...options, forceLocationManager: true },
    ),
  ).catch((): LocationResult => ({ status: 'unavailable' }));

export async function findPosition(getPosition: GetPosition): Promise<LocationResult> {
  const precise = await attempt(getPosition, BY_SATELLITE);
  return precise.status === 'unavailable' ? attempt(getPosition, BY_NETWORK) : precise;
}
