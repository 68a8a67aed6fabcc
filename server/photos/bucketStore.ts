import { hash } from 'node:crypto';
import { AwsClient } from 'aws4fetch';
import { SECOND } from '../../domain/dates';
import type { BucketSettings } from '../config';
import { reasonFor } from '../outage';
import { SetupError } from '../setupError';
import { reportingOutages, type PhotoStore } from './photoStore';

const LONGEST_CALL = 20 * SECOND;

/** Sends one signed request about the bucket, or about a key in it, and gives the reply's body. */
export function bucketClient(settings: BucketSettings) {
  const client = new AwsClient({
    service: 's3',
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    retries: 2,
  });
  const bucketUrl = `${settings.S3_ENDPOINT.replace(/\/+$/, '')}/${settings.S3_BUCKET}`;

  return async (method: string, key?: string, bytes?: Buffer): Promise<Buffer> => {
    const response = await client.fetch(key ? `${bucketUrl}/${key}` : bucketUrl, {
      method,
      body: bytes as Buffer<ArrayBuffer> | undefined,
      // With these the store refuses bytes that were damaged on the way.
      headers: bytes && {
        'content-md5': hash('md5', bytes, 'base64'),
        'x-amz-content-sha256': hash('sha256', bytes),
      },
      // Following one could turn a PUT into a GET that succeeds.
      redirect: 'manual',
      signal: AbortSignal.timeout(LONGEST_CALL),
    });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) return body;
    const code = /<Code>(\w+)</.exec(body.toString())?.[1] ?? response.statusText;
    if (method === 'DELETE' && code === 'NoSuchKey') return body;
    throw new Error(`it answered ${response.status} ${code}`);
  };
}

export async function openBucketStore(settings: BucketSettings): Promise<PhotoStore> {
  const send = bucketClient(settings);
  try {
    await send('HEAD');
  } catch (error) {
    throw new SetupError(
      `Cannot use the bucket "${settings.S3_BUCKET}" at ${settings.S3_ENDPOINT}: ` +
        `${reasonFor(error)}. Create it, or correct the S3_ settings.`,
    );
  }
  return reportingOutages({
    async put(files) {
      await Promise.all(Object.entries(files).map(([key, bytes]) => send('PUT', key, bytes)));
    },
    get: key => send('GET', key),
    remove: async key => void (await send('DELETE', key)),
  });
}
