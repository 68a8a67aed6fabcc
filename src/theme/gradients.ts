import { colors } from './colors';

type GradientStops = readonly (readonly [offset: number, color: string])[];

export const gradients = {
  page: [
    [0, '#E2E9F2'],
    [0.2, '#EFF3F6'],
    [0.34, colors.page],
    [0.7, '#F2F5F4'],
    [1, colors.pageFoot],
  ],
  signIn: [
    [0, '#DCE9F5'],
    [0.5, '#EAF1F0'],
    [1, '#E4EFDD'],
  ],
  deepBlue: [
    [0, colors.brand],
    [1, '#014A82'],
  ],
  brightBlue: [
    [0, '#0092FF'],
    [1, colors.brand],
  ],
} satisfies Record<string, GradientStops>;

const linear = (direction: string, stops: GradientStops) =>
  `linear-gradient(${direction}, ${stops.map(([at, color]) => `${color} ${at * 100}%`).join(', ')})`;

const glow = (color: string, place: string) =>
  `radial-gradient(ellipse 45% 45% at ${place}, ${color}CC 0%, ${color}00 100%)`;

// Phones and browsers read the same CSS under different names.
const painted = (image: string) => ({
  experimental_backgroundImage: image,
  backgroundImage: image,
});

const diagonal = (stops: GradientStops) => painted(linear('to bottom right', stops));

/** To spread into a view's style. */
export const backgrounds = {
  page: painted(
    [
      glow('#D2E0F0', '105% 30%'),
      glow('#E8F4E4', '35% 108%'),
      linear('to bottom', gradients.page),
    ].join(', '),
  ),
  signIn: diagonal(gradients.signIn),
  deepBlue: diagonal(gradients.deepBlue),
  brightBlue: diagonal(gradients.brightBlue),
};
