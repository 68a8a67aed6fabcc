import type { TextStyle } from '../text/wrap';

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89 };

const MARGIN = 48;

/** Where content may go: inside the margins, between the running header and the footer. */
export const BODY = {
  left: MARGIN,
  right: PAGE.width - MARGIN,
  width: PAGE.width - 2 * MARGIN,
  top: 64,
  firstTop: 40,
  bottom: PAGE.height - 56,
};

export const INK = {
  brand: '#0066B2',
  tint: '#EFF6FF',
  text: '#181B1F',
  muted: '#5B5F66',
  rule: '#D7DBE0',
  mat: '#F4F5F7',
  paper: '#FFFFFF',
  danger: '#CF1322',
  dangerTint: '#FFF2F0',
  caution: '#A25301',
  cautionTint: '#FEF3C7',
};

export const TYPE = {
  title: { size: 26, weight: 'black', color: INK.brand },
  site: { size: 13, weight: 'bold', color: INK.text },
  company: { size: 13, weight: 'black', color: INK.text },
  heading: { size: 13, weight: 'black', color: INK.brand },
  body: { size: 10.5, weight: 'regular', color: INK.text },
  value: { size: 10.5, weight: 'bold', color: INK.text },
  cell: { size: 9.5, weight: 'regular', color: INK.text },
  strongCell: { size: 9.5, weight: 'bold', color: INK.text },
  label: { size: 8.5, weight: 'bold', color: INK.muted },
  small: { size: 8.5, weight: 'regular', color: INK.muted },
} satisfies Record<string, TextStyle>;
