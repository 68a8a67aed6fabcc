import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { picture } from '../../../test/support/inputs';
import { shrinkerFor, shrinkForPrint } from './printPhotos';

const raw = { width: 960, height: 200, channels: 1 };
const grain = createHash('shake128', { outputLength: raw.width * raw.height }).digest();
const roughWall = await sharp(grain, { raw }).jpeg().toBuffer();
const atBest = (await shrinkForPrint(roughWall)).length;

test('photos that all compress badly stay within their shares together', async () => {
  const shrink = shrinkerFor(atBest / 2);
  const photos = await Promise.all(Array.from({ length: 6 }, () => shrink(roughWall)));
  expect(Buffer.concat(photos).length).toBeLessThanOrEqual(3 * atBest);
});

test('a rough photo keeps its quality when a smooth one has left room', async () => {
  const shrink = shrinkerFor(atBest * 0.6);
  await shrink(await picture().jpeg().toBuffer());
  expect(await shrink(roughWall)).toHaveLength(atBest);
});
