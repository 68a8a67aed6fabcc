import { z } from 'zod';
import { problem } from '../problems';
import { id, instant, numberBetween, requiredOr } from './fields';

const locationStatus = z.enum(['recorded', 'denied', 'unavailable'], requiredOr('invalid'));

export const checkInSchema = z.object({
  id: z.string(),
  caseId: z.string(),
  userId: z.string(),
  userName: z.string(),
  arrivedAt: z.string(),
  receivedAt: z.string(),
  locationStatus,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  fixAgeS: z.number().nullable(),
  lowAccuracy: z.boolean(),
});
export type CheckIn = z.infer<typeof checkInSchema>;

export const checkInInputSchema = z
  .object({
    id,
    arrivedAt: instant,
    locationStatus,
    lat: numberBetween(-90, 90).nullish(),
    lng: numberBetween(-180, 180).nullish(),
    accuracyM: numberBetween(0, Number.MAX_SAFE_INTEGER).nullish(),
    fixAgeS: numberBetween(0, Number.MAX_SAFE_INTEGER).nullish(),
  })
  .superRefine((input, context) => {
    for (const field of ['lat', 'lng'] as const) {
      if (input.locationStatus === 'recorded' && input[field] == null) {
        context.addIssue({ code: 'custom', path: [field], message: problem('required') });
      }
    }
  });
