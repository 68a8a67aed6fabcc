export const quoted = (columns: readonly string[], prefix = ''): string =>
  columns.map(column => `${prefix}"${column}"`).join(', ');

const isInstant = (column: string) => /^at$|At$/.test(column) && column !== 'editedAt';

/** A select list whose instants read as they do in the API, also inside JSON. */
export const selectList = (table: string, columns: readonly string[]): string =>
  columns
    .map(column =>
      isInstant(column) ? `iso(${table}."${column}") as "${column}"` : `${table}."${column}"`,
    )
    .join(', ');
