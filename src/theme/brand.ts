/** Tidemark's mark on a 48-unit square: a drop, filled up to the line that water leaves. */
export const BRAND_MARK = {
  size: 48,
  drop: 'M24 8.5c5.6 6.6 11.5 12.9 11.5 19.5a11.5 11.5 0 0 1-23 0c0-6.6 5.9-12.9 11.5-19.5z',
  water: 'M12.5 28c3.8-3 7.7-3 11.5 0s7.7 3 11.5 0a11.5 11.5 0 0 1-23 0z',
  strokeWidth: 2.6,
};
