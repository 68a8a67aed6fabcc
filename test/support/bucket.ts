import { randomUUID } from 'node:crypto';
import { bucketClient } from '../../server/photos/bucketStore';

export const hasS3Store = Boolean(process.env.TEST_S3_ENDPOINT);

export const NO_S3_STORE =
  'The S3 storage tests are skipped. To run them, set TEST_S3_ENDPOINT, TEST_S3_ACCESS_KEY_ID ' +
  'and TEST_S3_SECRET_ACCESS_KEY for a store in which they may make buckets.';

export async function createScratchBucket() {
  const settings = {
    MEDIA_DIR: '',
    S3_ENDPOINT: process.env.TEST_S3_ENDPOINT,
    S3_BUCKET: `tidemark-scratch-${randomUUID()}`,
    S3_REGION: 'us-east-1',
    S3_ACCESS_KEY_ID: process.env.TEST_S3_ACCESS_KEY_ID,
    S3_SECRET_ACCESS_KEY: process.env.TEST_S3_SECRET_ACCESS_KEY,
  };
  const send = bucketClient(settings);
  await send('PUT');
  async function drop() {
    const keys = String(await send('GET')).match(/(?<=<Key>)[^<]+/g);
    if (!keys) return send('DELETE');
    for (const key of keys) await send('DELETE', key);
    return drop();
  }
  return { settings, drop };
}
