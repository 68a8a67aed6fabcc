import type { z } from 'zod';

/** What can be wrong with one field. Each has a sentence in `locales/`. */
export const PROBLEM_CODES = [
  'required',
  'invalid',
  'tooLong',
  'tooShort',
  'tooMany',
  'tooSmall',
  'tooBig',
  'badCharacters',
  'notNumber',
  'notWholeNumber',
  'notDate',
  'notEmail',
  'notPhone',
  'notServer',
  'mismatch',
  'futureDate',
  'emailTaken',
  'wrongPassword',
  'samePassword',
  'notTechnician',
  'unknownItem',
] as const;

export type ProblemCode = (typeof PROBLEM_CODES)[number];

/** A problem in the form that fits a zod message, such as `tooLong:120`. */
export const problem = (code: ProblemCode, limit?: number): string =>
  limit === undefined ? code : `${code}:${limit}`;

export function readProblem(message: string | undefined): { code: ProblemCode; limit: string } {
  const [name, limit = ''] = (message ?? '').split(':');
  return { code: PROBLEM_CODES.find(code => code === name) ?? 'invalid', limit };
}

/** The first problem of each field, by the field's dotted path. */
export function problemsByField(error: z.ZodError): Record<string, string> {
  const fields: Record<string, string> = {};
  for (const issue of error.issues) fields[issue.path.join('.') || 'body'] ??= issue.message;
  return fields;
}
