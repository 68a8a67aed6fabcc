import type { TFunction } from 'i18next';
import type { ImportField, ImportRow } from '../../../domain/schemas/spreadsheet';
import { describeProblem, type TEXT } from '../../../locales';

type FaultCode = Exclude<keyof (typeof TEXT)['en']['sheet']['faults'], 'ofField'>;

/** Why a cell cannot be read. `line` is another line that the message points to. */
export class CellFault {
  constructor(
    readonly code: FaultCode,
    readonly line?: number,
  ) {}
}

export interface RowFault {
  field: ImportField | null;
  /** A string is a problem that the case's schema found. */
  cause: CellFault | string;
}

const LONGEST_QUOTE = 60;

/** The start of a cell's text, to quote in a message. */
export const quoteOf = (text: string): string =>
  text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE).replace(/\p{Cs}$/u, '')}…` : text;

export function describeFault(
  t: TFunction,
  { field, cause }: RowFault,
  text: string,
): ImportRow['errors'][number] {
  const fault =
    cause instanceof CellFault
      ? t(`sheet.faults.${cause.code}`, { text: quoteOf(text), line: cause.line })
      : describeProblem(t, cause);
  if (field === null) return { field, message: fault };
  const heading = t(`sheet.headings.${field}`);
  return { field, message: t('sheet.faults.ofField', { heading, fault }) };
}
