import type { SpreadsheetFormat } from '../../../domain/schemas/spreadsheet';

const TYPES: Record<SpreadsheetFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

export const spreadsheetFile = (
  url: string,
  name: string,
  format: SpreadsheetFormat,
  filter = {},
) => ({
  url,
  params: { ...filter, format },
  name: `${name}.${format}`,
  type: TYPES[format],
});
