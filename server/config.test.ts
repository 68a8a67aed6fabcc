import { expect, test } from 'vitest';
import { readSettings } from './config';

const folder = { DATABASE_URL: 'postgres://localhost/tidemark', MEDIA_DIR: 'photos' };
const bucket = {
  MEDIA_DIR: '',
  S3_ENDPOINT: 'http://127.0.0.1:8333',
  S3_BUCKET: 'photos',
  S3_ACCESS_KEY_ID: 'id',
  S3_SECRET_ACCESS_KEY: 'secret',
};

test('by default it listens on loopback and trusts no proxy, and an empty value is no value', () => {
  const settings = readSettings({ ...folder, HOST: '', PORT: '', TRUSTED_PROXIES: '' });
  expect(settings).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
  expect(settings.TRUSTED_PROXIES).toBeUndefined();
});

test('every missing setting is named at once', () => {
  expect(() => readSettings({})).toThrow(/^DATABASE_URL is not set.*\nMEDIA_DIR is not set.*$/);
});

test.each([
  [{ DATABASE_URL: 'mysql://localhost' }, 'DATABASE_URL must start with postgres://.'],
  [{ PORT: 'http' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ PORT: '80.5' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ PHOTO_REMOVAL_DAYS: '0' }, 'PHOTO_REMOVAL_DAYS must be a whole number from 1'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES must list'],
  [{ TRUSTED_PROXIES: '127.0.0.1, 0.0.0.0/0' }, 'TRUSTED_PROXIES must list'],
  [{ LOG_LEVEL: 'trace' }, 'LOG_LEVEL must be info, warn or error.'],
  [{ ...bucket, MEDIA_DIR: 'photos' }, 'MEDIA_DIR and S3_ENDPOINT are both set.'],
  [{ ...bucket, S3_BUCKET: '' }, 'S3_BUCKET is not set'],
  [{ ...bucket, S3_ENDPOINT: 'localhost:8333' }, 'S3_ENDPOINT must be an address'],
])('%j is refused', (given, message) => {
  expect(() => readSettings({ ...folder, ...given })).toThrow(message);
});
