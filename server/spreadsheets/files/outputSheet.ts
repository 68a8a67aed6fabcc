export type CellKind = 'text' | 'number' | 'date' | 'dateTime';

export interface OutputColumn {
  heading: string;
  kind: CellKind;
  /** In characters. */
  width: number;
}

/** A date is `2027-03-01`, or `2027-03-01 14:30` in Hong Kong time. */
export type OutputRow = (string | number | null)[];

export interface OutputSheet {
  name: string;
  columns: OutputColumn[];
  /** Asked for one page at a time, as fast as the client takes them. */
  pages: AsyncIterable<OutputRow[]>;
}
