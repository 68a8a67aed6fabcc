export const FONT_FAMILY = 'Lato';

// Chinese and Ω come from the system font, which needs a real weight to match.
const face = (fontSize: number, fontWeight: '700' | '900') => ({
  fontFamily: FONT_FAMILY,
  fontSize,
  fontWeight,
  lineHeight: Math.ceil(fontSize * 1.35),
});

export const typeStyles = {
  hero: face(28, '900'),
  title: face(26, '900'),
  heading: face(20, '700'),
  section: face(18, '900'),
  strong: face(16, '900'),
  input: face(16, '700'),
  body: face(15, '700'),
  label: face(14, '900'),
  meta: face(13, '700'),
  pill: face(12, '900'),
};

export type TypeStyle = keyof typeof typeStyles;
