import { z } from 'zod';
import { SECOND } from '../../domain/dates';
import { checkInInputSchema } from '../../domain/schemas/checkIn';
import type { Clock } from '../device/clock';
import { FIX_DEADLINE, type LocationResult } from '../device/location';

const fixSchema = z.object(checkInInputSchema.shape).partial();

export function locationFields(clock: Clock, result: LocationResult) {
  if (result.status !== 'recorded') return { locationStatus: result.status };
  const { status, takenAt, ...position } = result;
  const fixAgeS = Math.max(0, Math.round((clock.now() - takenAt) / SECOND));
  const fix = { locationStatus: status, ...position, fixAgeS };
  // A receiver's nonsense must not get the whole check-in refused.
  return fixSchema.safeParse(fix).success ? fix : { locationStatus: 'unavailable' as const };
}

/** Resolves with nothing once the check-in has waited long enough. */
export const beforeDeadline = (clock: Clock, location: Promise<LocationResult>) =>
  new Promise<LocationResult | undefined>(resolve => {
    const cancel = clock.after(FIX_DEADLINE, () => resolve(undefined));
    void location.then(resolve).finally(cancel);
  });
