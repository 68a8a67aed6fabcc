import { SECOND } from '../../domain/dates';

/** How long a check-in waits for a position before it goes without one. */
export const FIX_DEADLINE = 15 * SECOND;

export type LocationResult =
  // `takenAt` is by the device's clock.
  | { status: 'recorded'; lat: number; lng: number; accuracyM: number; takenAt: number }
  | { status: 'denied' | 'unavailable' };

export interface Locator {
  /** Asks for permission if needed. It never rejects, but it may never answer. */
  locate(): Promise<LocationResult>;
}
