import { z } from 'zod';
import { problem } from '../problems';
import { fraction, id, instant, requiredOr, requiredText, text } from './fields';

export const PHOTO_LONG_EDGE = 2048;
export const PHOTO_JPEG_QUALITY = 0.8;
export const MAX_PHOTOS = 60;
export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_MARKS = 100;

export const MARK_COLORS = ['red', 'yellow', 'white'] as const;
export type MarkColor = (typeof MARK_COLORS)[number];

export const PHOTO_SOURCES = ['camera', 'library'] as const;
export type PhotoSource = (typeof PHOTO_SOURCES)[number];

const color = z.enum(MARK_COLORS);
export const markTextSchema = requiredText(80);
export const captionSchema = text(200);

export const markSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('circle'), cx: fraction, cy: fraction, r: fraction, color }),
  z.object({
    type: z.literal('arrow'),
    x1: fraction,
    y1: fraction,
    x2: fraction,
    y2: fraction,
    color,
  }),
  z.object({ type: z.literal('text'), x: fraction, y: fraction, value: markTextSchema, color }),
]);
export type Mark = z.infer<typeof markSchema>;

const annotations = z.array(markSchema).max(MAX_MARKS, problem('tooMany', MAX_MARKS));

/** What the server learns by checking and storing the file. */
export const photoFileSchema = z.object({
  objectKey: z.string(),
  sha256: z.string(),
  width: z.number(),
  height: z.number(),
  uploadState: z.enum(['pending', 'uploading', 'done', 'failed']),
});
export type PhotoFile = z.infer<typeof photoFileSchema>;

export const photoSchema = photoFileSchema.extend({
  id: z.string(),
  caseId: z.string(),
  itemId: z.string().nullable(),
  source: z.enum(PHOTO_SOURCES),
  takenAt: z.string(),
  annotations,
  caption: z.string(),
  createdBy: z.string(),
  updatedAt: z.string(),
});
export type Photo = z.infer<typeof photoSchema>;

export const photoMetaSchema = z.object({
  id,
  source: z.enum(PHOTO_SOURCES, requiredOr('invalid')),
  takenAt: instant,
  annotations: annotations.default([]),
  itemId: id.nullish(),
  caption: captionSchema.nullish(),
  updatedAt: instant,
});
export type PhotoMeta = z.infer<typeof photoMetaSchema>;

export const photoEditSchema = z.object({
  annotations: annotations.optional(),
  itemId: id.nullish(),
  caption: captionSchema.nullish(),
  updatedAt: instant,
});
