export const colors = {
  brand: '#0066B2',
  brandTile: '#EFF6FF',
  selected: '#E6F4FF',
  selectedEdge: '#99D3FF',
  unread: '#F2F9FF',
  ink: '#181B1F',
  secondary: '#5B5F66',
  white: '#FFFFFF',
  onBrandSoft: '#DCEEFF',
  danger: '#CF1322',
  dangerFill: '#FFF2F0',
  dangerEdge: '#FFCCC7',
  success: '#107837',
  queued: '#A25301',
  field: '#F4F5F7',
  fieldEdge: '#838F9F',
  greyButton: '#F1F3F5',
  innerCard: '#F8F9FB',
  hairline: '#EEF0F2',
  edge: '#D7DBE0',
  page: '#F5F6F8',
  pageFoot: '#EDF4EC',
  darkroom: '#0C0E12',
  scrim: 'rgba(0,0,0,0.4)',
  photoScrim: 'rgba(12,14,18,0.72)',
  wellOnBrand: 'rgba(0,24,48,0.24)',
  onDark: 'rgba(255,255,255,0.16)',
  clear: 'transparent',
};

export type ColorName = keyof typeof colors;

export const glass = {
  card: 'rgba(255,255,255,0.62)',
  search: 'rgba(255,255,255,0.55)',
  chip: 'rgba(255,255,255,0.5)',
  button: 'rgba(255,255,255,0.6)',
  bar: 'rgba(255,255,255,0.72)',
  edge: 'rgba(255,255,255,0.9)',
};

/** Text and fill pairs, each with a contrast of at least 4.5. */
export const tones = {
  grey: { text: colors.secondary, fill: colors.hairline },
  blue: { text: colors.brand, fill: colors.selected },
  amber: { text: colors.queued, fill: '#FEF3C7' },
  purple: { text: '#722ED1', fill: '#F7F0FF' },
  red: { text: colors.danger, fill: colors.dangerFill },
  green: { text: colors.success, fill: '#DCFCE7' },
  solidRed: { text: colors.white, fill: colors.danger },
  solidOrange: { text: colors.ink, fill: '#FA8C16' },
};

export type Tone = keyof typeof tones;

export const chartColors = { opened: colors.brand, closed: '#5BBF83' };
