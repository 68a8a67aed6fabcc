import { z } from 'zod';

/** Every refusal and its HTTP status. The app signs out on 401 and 403, so rules never use them. */
export const ERROR_STATUS = {
  invalid_input: 400,
  wrong_credentials: 401,
  session_expired: 401,
  account_disabled: 403,
  wrong_role: 403,
  not_found: 404,
  request_timeout: 408,
  password_change_required: 409,
  already_exists: 409,
  email_taken: 409,
  own_account: 409,
  last_admin: 409,
  has_open_cases: 409,
  assignee_unavailable: 409,
  unassign_refused: 409,
  case_reassigned: 409,
  case_closed: 409,
  case_changed: 409,
  case_full: 409,
  wrong_status: 409,
  submit_incomplete: 409,
  change_needed: 409,
  photo_limit: 409,
  photo_gone: 409,
  too_many_readings: 409,
  too_large: 413,
  sheet_too_large: 413,
  too_many_rows: 413,
  unsupported_type: 415,
  bad_photo: 415,
  not_utf8: 415,
  wrong_encoding: 415,
  old_workbook: 415,
  bad_workbook: 415,
  key_reused: 422,
  empty_file: 422,
  rows_have_errors: 422,
  too_many_requests: 429,
  server_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const isErrorCode = (code: string): code is ErrorCode =>
  Object.keys(ERROR_STATUS).includes(code);

export const errorReplySchema = z.object({
  // A plain string, so an older phone still reads a newer server's refusals.
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  missing: z.array(z.string()).optional(),
});

export type ErrorReply = z.infer<typeof errorReplySchema>;

export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: Pick<ErrorReply, 'fields' | 'missing'> = {},
  ) {
    super(code);
  }
}
