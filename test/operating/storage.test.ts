import { randomBytes } from 'node:crypto';
import { mkdir, readdir, rename, rmdir } from 'node:fs/promises';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { MAX_PHOTO_BYTES } from '../../domain/schemas/photo';
import { Outage } from '../../server/outage';
import { startServer } from '../../server/startServer';
import { createScratchBucket, hasS3Store, NO_S3_STORE } from '../support/bucket';
import { clientFor, ok } from '../support/client';
import { caseIn } from '../support/firm';
import { photoForm, photoMeta, picture, withKey } from '../support/inputs';
import { useFirm } from '../support/useFirm';

if (!hasS3Store) process.stderr.write(`${NO_S3_STORE}\n`);

const newKey = () => `${randomBytes(20).toString('hex')}.jpg`;

function testAsEveryStore(firm) {
  test('gives back the bytes of the largest photo', async () => {
    const { photoStore } = firm.server.services;
    const [key, bytes] = [newKey(), randomBytes(MAX_PHOTO_BYTES)];
    await photoStore.put({ [key]: bytes });
    expect((await photoStore.get(key)).equals(bytes)).toBe(true);
  });

  test('a reader sees the whole file while it is being stored again', async () => {
    const { photoStore } = firm.server.services;
    const [key, bytes] = [newKey(), randomBytes(500_000)];
    const storeAndRead = () => photoStore.put({ [key]: bytes }).then(() => photoStore.get(key));
    const copies = await Promise.all(Array.from({ length: 8 }, storeAndRead));
    expect(copies.filter(copy => copy.equals(bytes))).toHaveLength(8);
  });

  test('removes one key, any number of times', async () => {
    const { photoStore } = firm.server.services;
    const [gone, kept] = [newKey(), newKey()];
    for (const key of [gone, kept]) await photoStore.put({ [key]: Buffer.from(key) });
    for (const key of [gone, gone, newKey()]) await photoStore.remove(key);
    await expect(photoStore.get(gone)).rejects.toThrow(Outage);
    expect(String(await photoStore.get(kept))).toBe(kept);
  });

  test('a second process serves the photo, and only to those who may read its case', async () => {
    const { id } = await caseIn('assigned', firm.admin, firm.tech);
    const bytes = await picture(800, 600).jpeg().toBuffer();
    const form = await photoForm(photoMeta(), bytes);
    const { objectKey } = await ok(firm.tech.post(`/cases/${id}/photos`, form));
    const second = await startServer(firm.server.settings, { logLevel: 'error' });
    const [own, stranger, nobody] = await Promise.all(
      [firm.tech, firm.other, firm.nobody].map(({ accessToken }) =>
        clientFor(second.url, accessToken).get(`/photos/${objectKey}`),
      ),
    ).finally(second.stop);
    expect(own.body).toEqual(bytes);
    expect([stranger.status, nobody.status]).toEqual([404, 401]);
  });
}

describe('a folder', () => {
  const firm = useFirm();
  testAsEveryStore(firm);

  test('with its disk unmounted an upload gets 503 and leaves nothing, and its retry succeeds', async () => {
    const { admin, tech, server } = firm;
    const path = `/cases/${(await caseIn('assigned', admin, tech)).id}/photos`;
    const upload = [path, await photoForm(), withKey()];
    const mountPoint = server.settings.MEDIA_DIR;
    server.app.log.level = 'silent';
    await rename(mountPoint, `${mountPoint}-away`);
    await mkdir(mountPoint);
    expect(await tech.post(...upload)).toMatchObject({
      status: 503,
      body: { code: 'unavailable' },
    });
    await expect(server.services.photoStore.remove(newKey())).rejects.toThrow(Outage);
    expect([await readdir(mountPoint), (await ok(tech.get(path))).photos]).toEqual([[], []]);

    await rmdir(mountPoint);
    await rename(`${mountPoint}-away`, mountPoint);
    expect((await ok(tech.post(...upload))).case.photos).toHaveLength(1);
  });

  test('one that cannot be written stops the start', async () => {
    await expect(
      startServer({ ...firm.server.settings, MEDIA_DIR: 'package.json' }),
    ).rejects.toThrow('MEDIA_DIR must be a folder that can be written');
  });
});

describe.runIf(hasS3Store)('an S3 bucket', () => {
  const environment = {};
  let bucket;
  beforeAll(async () => {
    bucket = await createScratchBucket();
    Object.assign(environment, bucket.settings);
  });
  afterAll(() => bucket.drop());
  const firm = useFirm(environment);
  testAsEveryStore(firm);

  test.each([
    [{ S3_SECRET_ACCESS_KEY: 'wrong' }, /^Cannot use the bucket .* 403/],
    [{ S3_BUCKET: 'tidemark-never-made' }, /^Cannot use the bucket .* 404/],
  ])('%j stops the start', async (wrong, message) => {
    await expect(startServer({ ...firm.server.settings, ...wrong })).rejects.toThrow(message);
  });
});
