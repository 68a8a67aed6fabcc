export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const radii = {
  tag: 8,
  input: 12,
  inner: 14,
  button: 16,
  card: 20,
  sheet: 24,
  bar: 28,
  full: 999,
};

/** The smallest touch target: the app is used with wet hands. */
export const TOUCH = 48;

export const DESK_MIN_WIDTH = 900;
export const READABLE_WIDTH = 720;
export const ICON_STROKE = 1.8;

export const shadows = {
  card: '0px 1px 2px rgba(16,24,40,0.05), 0px 6px 18px rgba(16,24,40,0.05)',
  bar: '0px -6px 24px rgba(16,24,40,0.1)',
  floating: '0px 2px 6px rgba(16,24,40,0.08), 0px 10px 30px rgba(16,24,40,0.18)',
  brand: '0px 6px 16px rgba(0,102,178,0.28)',
};
