import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { colors } from '../../../theme';

const SIZE = { width: 56, height: 22 };
const MARGIN = 4;

/** A point's values over its visits. The words beside it carry the meaning. */
export function TrendLine({ values }: { values: number[] }) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const points = values.map((value, index) => ({
    cx: MARGIN + (index / (values.length - 1)) * (SIZE.width - 2 * MARGIN),
    cy: MARGIN + (high === low ? 0.5 : (high - value) / (high - low)) * (SIZE.height - 2 * MARGIN),
  }));
  return (
    <View aria-hidden style={SIZE}>
      <Svg {...SIZE}>
        <Polyline
          points={points.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
          fill="none"
          stroke={colors.brand}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle {...points.at(-1)} r={3} fill={colors.brand} />
      </Svg>
    </View>
  );
}
