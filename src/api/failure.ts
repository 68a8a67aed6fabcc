import type { TFunction } from 'i18next';
import { isErrorCode, Refusal, type ErrorReply } from '../../domain/errors';
import { describeProblem } from '../../locales';

/** Failures that the app finds for itself, beside the server's error codes. */
const LOCAL_CODES = ['unreachable', 'not_saved', 'file_missing', 'use_phone', 'unknown'] as const;
type LocalCode = (typeof LOCAL_CODES)[number];

export class Failure extends Error {
  readonly code: string;
  /** Sentences by field name. */
  readonly fields: Record<string, string>;

  constructor(
    { code, message, fields = {} }: ErrorReply,
    /** False for a verdict, which sending again would not change. */
    readonly isTemporary = false,
  ) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}

export const localFailure = (code: LocalCode): Failure =>
  new Failure({ code, message: code }, code === 'unreachable' || code === 'unknown');

export const asFailure = (error: unknown): Failure =>
  error instanceof Failure ? error : localFailure('unknown');

/** In the user's language where the app knows the code, and otherwise in the server's words. */
export function describeCode(t: TFunction, code: string, message: string): string {
  const local = LOCAL_CODES.find(each => each === code);
  if (local) return t(`failures.${local}`);
  if (code === 'account_disabled') return t('failures.account_disabled');
  return isErrorCode(code) ? t(`errors.${code}`) : message;
}

export function fieldMessages(t: TFunction, error: unknown): Record<string, string> {
  if (!(error instanceof Refusal)) return asFailure(error).fields;
  const problems = Object.entries(error.details.fields ?? {});
  return Object.fromEntries(problems.map(([field, fault]) => [field, describeProblem(t, fault)]));
}

export function describeFailure(t: TFunction, error: unknown): string {
  const { code, message } = error instanceof Refusal ? error : asFailure(error);
  return Object.values(fieldMessages(t, error))[0] ?? describeCode(t, code, message);
}
