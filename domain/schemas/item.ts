import { z } from 'zod';
import {
  calendarDate,
  id,
  instant,
  numberBetween,
  optionalText,
  requiredOr,
  requiredText,
} from './fields';

export const ITEM_KINDS = ['inspection_date', 'reading', 'seepage_location'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const READING_UNITS = ['%', '°C', 'MΩ', 'other'] as const;
export type ReadingUnit = (typeof READING_UNITS)[number];

export const READING_TYPES = ['moisture', 'surface_temperature', 'insulation'] as const;
export type ReadingType = (typeof READING_TYPES)[number];

/** For a meter that has run off its scale. */
export const READING_QUALIFIERS = ['>', '<'] as const;

/** What an item says, apart from who recorded it and when. */
export const itemContentSchema = z.object({
  kind: z.enum(ITEM_KINDS),
  inspectionDate: z.string().nullable(),
  readingLabel: z.string().nullable(),
  readingValue: z.number().nullable(),
  readingUnit: z.enum(READING_UNITS).nullable(),
  readingUnitName: z.string().nullable(),
  readingType: z.enum(READING_TYPES).nullable(),
  readingQualifier: z.enum(READING_QUALIFIERS).nullable(),
  seepageLocation: z.string().nullable(),
  note: z.string().nullable(),
});
export type ItemContent = z.infer<typeof itemContentSchema>;

export const itemSchema = itemContentSchema.extend({
  id: z.string(),
  caseId: z.string(),
  createdBy: z.string(),
  recordedAt: z.string(),
  updatedAt: z.string(),
});
export type ReportItem = z.infer<typeof itemSchema>;

const everyKind = {
  id,
  note: optionalText(1000),
  recordedAt: instant.optional(),
  updatedAt: instant,
};

export const itemInputSchema = z.discriminatedUnion(
  'kind',
  [
    z.object({ ...everyKind, kind: z.literal('inspection_date'), inspectionDate: calendarDate }),
    z.object({
      ...everyKind,
      kind: z.literal('reading'),
      readingLabel: requiredText(40),
      readingValue: numberBetween(-9999, 99999),
      // Ω, ℃ and ％ each have a second code point that looks the same.
      readingUnit: z.string().normalize('NFKC').pipe(z.enum(READING_UNITS)).nullish(),
      readingUnitName: optionalText(12),
      readingType: z.enum(READING_TYPES).nullish(),
      readingQualifier: z.enum(READING_QUALIFIERS).nullish(),
    }),
    z.object({
      ...everyKind,
      kind: z.literal('seepage_location'),
      seepageLocation: requiredText(120),
    }),
  ],
  requiredOr('invalid'),
);
export type ItemInput = z.infer<typeof itemInputSchema>;
