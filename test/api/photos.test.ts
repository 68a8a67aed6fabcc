import { hash } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { MAX_PHOTO_BYTES } from '../../domain/schemas/photo';
import { ok } from '../support/client';
import { caseIn } from '../support/firm';
import { photoForm, photoMeta, picture, stamp, withKey } from '../support/inputs';
import { useFirm } from '../support/useFirm';

const firm = useFirm();
let path;
beforeEach(async () => {
  path = `/cases/${(await caseIn('assigned', firm.admin, firm.tech)).id}/photos`;
});

const upload = async (bytes?, meta = photoMeta(), headers?) =>
  firm.tech.post(path, await photoForm(meta, bytes), headers);
const download = (key, query = '') => ok(firm.tech.get(`/photos/${key}${query}`));

test('a clean JPEG is stored byte for byte, measured by the server, with its marks', async () => {
  const bytes = await picture(2048, 1536).jpeg().toBuffer();
  const annotations = [
    { type: 'circle', cx: 0.5, cy: 0.4, r: 0.1, color: 'red' },
    { type: 'arrow', x1: 0, y1: 0, x2: 1, y2: 1, color: 'yellow' },
    { type: 'text', x: 0.2, y: 0.8, value: '28%', color: 'white' },
  ];
  const forged = { width: 1, objectKey: '../x', file: { objectKey: '../x' } };
  const reply = await ok(upload(bytes, photoMeta({ annotations, ...forged })));
  const { objectKey } = reply;
  expect(reply.case.photos).toMatchObject([
    { objectKey, width: 2048, height: 1536, annotations, sha256: hash('sha256', bytes) },
  ]);
  expect((await download(objectKey)).equals(bytes)).toBe(true);
  const thumbnail = await sharp(await download(objectKey, '?size=thumb')).metadata();
  expect(thumbnail.width).toBeLessThanOrEqual(512);
});

test('a large photo with EXIF data is made upright, stripped and shrunk', async () => {
  const bytes = await picture(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const reply = await ok(upload(bytes));
  const stored = await sharp(await download(reply.objectKey)).metadata();
  expect([stored.width, stored.height, stored.exif]).toEqual([1536, 2048, undefined]);
  expect(reply.case.photos).toMatchObject([{ width: 1536, height: 2048 }]);
});

test.each([1536, 1537, 1539])(
  'a photo %i pixels high is refused without its last bytes',
  async height => {
    const whole = await picture(2048, height).jpeg().toBuffer();
    for (const missing of [1, 10]) {
      expect((await upload(whole.subarray(0, -missing))).body.code).toBe('bad_photo');
    }
    await ok(upload(Buffer.concat([whole, Buffer.from('a camera’s trailer')])));
  },
);

test('a bad file, form or mark is refused and leaves nothing behind', async () => {
  const files = () => readdir(firm.server.settings.MEDIA_DIR, { recursive: true });
  const before = await files();
  const whole = await picture(800, 600).jpeg().toBuffer();
  const circle = { type: 'circle', cx: 0.5, cy: 0.5, r: 0.1, color: 'red' };
  const withoutFile = await photoForm();
  withoutFile.delete('file');
  const replies = [
    await upload(whole.subarray(0, whole.length / 2)),
    await upload(await picture().png().toBuffer()),
    await upload(Buffer.alloc(0)),
    await upload(Buffer.concat([whole, Buffer.alloc(MAX_PHOTO_BYTES)])),
    await upload(whole, photoMeta({ annotations: [{ ...circle, cx: 1.01 }] })),
    await upload(whole, photoMeta({ annotations: Array(101).fill(circle) })),
    await firm.tech.post(path, withoutFile),
    await firm.tech.post(path, photoMeta()),
    await firm.other.post(path, await photoForm()),
  ];
  expect(replies.map(reply => reply.status)).toEqual([415, 415, 415, 413, 400, 400, 400, 415, 404]);
  expect((await ok(firm.tech.get(path))).photos).toEqual([]);
  expect(await files()).toEqual(before);
});

test('two uploads race at 59, a replay of the 60th succeeds, and deleting makes room', async () => {
  await Promise.all(Array.from({ length: 59 }, () => ok(upload())));
  const racers = [1, 2].map(() => [undefined, photoMeta(), withKey()]);
  const replies = await Promise.all(racers.map(racer => upload(...racer)));
  expect(replies.map(reply => reply.body.code).sort()).toEqual(['photo_limit', undefined]);

  const winner = racers[replies.findIndex(reply => reply.status === 200)];
  const replay = await ok(upload(...winner));
  expect(replay.case.photos).toHaveLength(60);
  await ok(firm.tech.delete(`${path}/${winner[1].id}?updatedAt=${stamp()}`));
  expect((await firm.tech.get(`/photos/${replay.objectKey}`)).status).toBe(404);
  expect((await ok(upload(undefined, winner[1]))).case.photos).toHaveLength(59);
  expect((await ok(upload())).case.photos).toHaveLength(60);
});

test('re-marking changes only what was sent, and other bytes never replace a photo', async () => {
  const meta = photoMeta({ caption: 'Ceiling' });
  const { objectKey } = await ok(upload(undefined, meta));
  const original = await download(objectKey);
  const annotations = [{ type: 'text', x: 0.5, y: 0.5, value: '<b>31%</b>', color: 'red' }];
  await ok(firm.tech.patch(`${path}/${meta.id}`, { annotations, updatedAt: stamp() }));

  const again = await ok(upload(await picture(10, 10).jpeg().toBuffer(), meta));
  expect(again.case.photos).toMatchObject([{ objectKey, annotations, caption: 'Ceiling' }]);
  expect(await download(again.objectKey)).toEqual(original);
});
