import { existsSync } from 'node:fs';
import { z } from 'zod';

/** A fault in how the program was set up. Its message is shown alone, with no stack. */
export class SetupError extends Error {}

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('is not set. Give PostgreSQL’s address, such as postgres://user:password@host/tidemark')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  MEDIA_DIR: z.string('is not set. Name the folder that will hold the photos').min(1, 'is empty'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number').int().min(0).max(65535).default(3000),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Values already in the environment win over those in `.env`. */
export function loadEnvFile(): void {
  if (existsSync('.env')) process.loadEnvFile('.env');
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const result = settingsSchema.safeParse(environment);
  if (result.success) return result.data;
  throw new SetupError(
    result.error.issues.map(issue => `${issue.path.join('.')} ${issue.message}.`).join('\n'),
  );
}
