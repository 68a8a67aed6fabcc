/** The plainest words for a failed call. `fetch` and a refused socket both bury theirs. */
export function reasonFor(error: unknown): string {
  const { message, code, cause } = error as NodeJS.ErrnoException;
  return cause ? reasonFor(cause) : message || String(code);
}

/** Something that the server depends on cannot be used just now. The reply is 503. */
export class Outage extends Error {
  constructor(what: 'database' | 'photo store', cause: unknown) {
    super(`The ${what} cannot be used: ${reasonFor(cause)}`, { cause });
  }
}
