import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { addDays, hongKongDate } from '../../domain/dates';

export const stamp = (offsetMs = 0) => new Date(Date.now() + offsetMs).toISOString();
export const dayFromToday = days => addDays(hongKongDate(Date.now()), days);
export const withKey = (key = randomUUID()) => ({ 'idempotency-key': key });

const record = fields => ({ id: randomUUID(), updatedAt: stamp(), ...fields });

export const newCase = (fields = {}) =>
  record({
    siteAddress: 'Flat B, 12/F, Harbour Court, 8 Test Road',
    dueDate: dayFromToday(7),
    ...fields,
  });

export const checkIn = (fields = {}) =>
  record({ arrivedAt: stamp(), locationStatus: 'unavailable', ...fields });

export const reading = (fields = {}) =>
  record({
    kind: 'reading',
    readingLabel: 'Ceiling',
    readingValue: 28,
    readingUnit: '%',
    ...fields,
  });

export const inspectionDate = (fields = {}) =>
  record({ kind: 'inspection_date', inspectionDate: '2026-01-05', ...fields });

export const seepageLocation = (fields = {}) =>
  record({ kind: 'seepage_location', seepageLocation: 'Bathroom ceiling', ...fields });

export const note = (fields = {}) => record({ text: 'Ring twice', ...fields });

export const signOff = (fields = {}) => ({
  id: randomUUID(),
  name: 'Mrs Lee',
  strokes: [
    [
      [0.1, 0.5],
      [0.5, 0.2],
      [0.9, 0.6],
    ],
  ],
  signedAt: stamp(),
  ...fields,
});

export const photoMeta = (fields = {}) =>
  record({ source: 'camera', takenAt: stamp(), annotations: [], ...fields });

export const picture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: '#c8bca0' } });

const smallJpeg = picture().jpeg().toBuffer();

export async function photoForm(meta = photoMeta(), bytes?) {
  const form = new FormData();
  form.append('meta', JSON.stringify(meta));
  form.append('file', new Blob([bytes ?? (await smallJpeg)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
