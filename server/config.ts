import { existsSync } from 'node:fs';
import { z } from 'zod';
import { SetupError } from './setupError';

function wholeNumber(min: number, max: number) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).refine(n => Number.isInteger(n) && n >= min && n <= max, error);
}

const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

// A range of /0 would let every client forge its address.
const isProxy = (entry: string) => addressOrRange.safeParse(entry).success && !entry.endsWith('/0');

const databaseSchema = z.object({
  DATABASE_URL: z
    .string('is not set. Give PostgreSQL’s address, such as postgres://user:password@host/tidemark')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const serverSchema = databaseSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65535).default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(',').map(entry => entry.trim()))
    .refine(
      list => list.every(isProxy),
      'must list the proxies’ addresses or ranges, such as 127.0.0.1,10.0.0.0/24',
    )
    .optional(),
  REQUESTS_PER_MINUTE: wholeNumber(1, 1e9).default(60_000),
  SIGN_INS_PER_MINUTE: wholeNumber(1, 1e9).default(600),
  PHOTO_REMOVAL_DAYS: wholeNumber(1, 36_500).default(35),
  // Below these, libraries log request headers.
  LOG_LEVEL: z.enum(['info', 'warn', 'error'], 'must be info, warn or error').default('info'),
});

const withFolder = serverSchema.extend({
  MEDIA_DIR: z.string(
    'is not set. Name the folder that will hold the photos, or set S3_ENDPOINT to use a bucket',
  ),
});

const neededForBucket = z.string('is not set, and S3_ENDPOINT needs it');

const bucketSchema = z.object({
  S3_ENDPOINT: z
    .url({ protocol: /^https?$/, error: 'must be an address, such as https://s3.example.com' })
    .regex(/^[^@]*$/, 'must hold no user name or password'),
  S3_BUCKET: neededForBucket.regex(/^\w[\w.-]*$/, 'must be a bucket’s name'),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: neededForBucket,
  S3_SECRET_ACCESS_KEY: neededForBucket,
});

const withBucket = serverSchema.extend({
  ...bucketSchema.shape,
  MEDIA_DIR: z.never('and S3_ENDPOINT are both set. Photos live in one place').optional(),
});

export type BucketSettings = z.infer<typeof bucketSchema>;
export type Settings = z.infer<typeof withFolder | typeof withBucket>;

/** Values already in the environment win over those in `.env`. */
export function loadEnvFile(): void {
  if (existsSync('.env')) process.loadEnvFile('.env');
}

function read<Values>(schema: z.ZodType<Values>, environment: NodeJS.ProcessEnv): Values {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new SetupError(
    result.error.issues.map(issue => `${issue.path.join('.')} ${issue.message}.`).join('\n'),
  );
}

export const readSettings = (environment: NodeJS.ProcessEnv): Settings =>
  read<Settings>(environment.S3_ENDPOINT ? withBucket : withFolder, environment);

export const readDatabaseUrl = (environment: NodeJS.ProcessEnv): string =>
  read(databaseSchema, environment).DATABASE_URL;
