/**
 * Text that a spreadsheet would run as a formula gets an apostrophe before it in a CSV. So does
 * text that only looks guarded, which makes taking one apostrophe off an exact inverse.
 */
export const NEEDS_GUARD = /^'*[=+\-@]/;

export const withoutGuard = (cell: string): string =>
  cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;
