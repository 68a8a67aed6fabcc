import { z } from 'zod';
import { toInstant } from '../dates';
import { problem, type ProblemCode } from '../problems';
import { countCharacters, firstPhoneNumber } from '../typedInput';

// PostgreSQL stores neither NUL nor a lone surrogate, and spreadsheets hold no control characters.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uD800-\uDFFF\uFFFE\uFFFF]/u;

/** Says "required" for an empty field, and `code` for a wrong one. */
export const requiredOr = (code: ProblemCode) => ({
  error: ({ input }: { input: unknown }) =>
    problem(input == null || input === '' ? 'required' : code),
});

/** Text exactly as sent. Lengths count code points, so 𨋢 is one character. */
export const rawText = (max: number) =>
  z
    .string(requiredOr('invalid'))
    .refine(value => !UNSTORABLE.test(value), problem('badCharacters'))
    .refine(
      value => value.length <= max || countCharacters(value.trim()) <= max,
      problem('tooLong', max),
    )
    .meta({ maxLength: max });

export const text = (max: number) =>
  rawText(max).overwrite(value => value.replace(/\r\n?/g, '\n').trim());

export const requiredText = (max: number) => text(max).min(1, problem('required'));

/** Absent, null and blank all become null. */
export const optionalText = (max: number) =>
  text(max)
    .nullish()
    .transform(value => value || null);

export const numberBetween = (min: number, max: number) =>
  z
    .number(requiredOr('notNumber'))
    .min(min, problem('tooSmall', min))
    .max(max, problem('tooBig', max));

export const id = z.guid(requiredOr('invalid')).toLowerCase();

export const calendarDate = z.iso
  .date(requiredOr('notDate'))
  .refine(date => date >= '1990' && date < '2200', problem('notDate'));

/** Normalised to UTC with milliseconds, so instants compare as strings. */
export const instant = z.iso
  .datetime({ offset: true, ...requiredOr('notDate') })
  .refine(value => value >= '1900' && value < '9000', problem('notDate'))
  .transform(value => toInstant(value));

export const phone = text(60).refine(
  value => value === '' || firstPhoneNumber(value) !== null,
  problem('notPhone'),
);

export const email = requiredText(254)
  .normalize('NFKC')
  .toLowerCase()
  .regex(z.regexes.email, problem('notEmail'));

export const fraction = numberBetween(0, 1);

/** In a URL, `status=` means the same as leaving the filter out. */
export const optionalParameter = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess(value => (value === '' ? undefined : value), schema.optional()).optional();
