import { SPREADSHEET_TYPES, type SpreadsheetFormat } from '../../../domain/schemas/spreadsheet';

export const spreadsheetFile = (
  url: string,
  name: string,
  format: SpreadsheetFormat,
  filter = {},
) => ({
  url,
  params: { ...filter, format },
  name: `${name}.${format}`,
  type: SPREADSHEET_TYPES[format],
});
