import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { gradients, pageGlows } from '../../theme';

/** Fills its parent. The page's runs top to bottom, with glows; the others run diagonally. */
export const Gradient = memo(function Gradient({ name }: { name: keyof typeof gradients }) {
  // A hidden screen that shared the id would blank this gradient in a browser.
  const id = useId().replace(/\W/g, '');
  const glows = name === 'page' ? pageGlows : [];
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2={name === 'page' ? '0' : '1'} y2="1">
            {gradients[name].map(([offset, color]) => (
              <Stop key={offset} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
          {glows.map(({ color, cx, cy }, index) => (
            <RadialGradient key={color} id={id + index} cx={cx} cy={cy} r="45%">
              <Stop offset={0} stopColor={color} stopOpacity={0.8} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {['', ...glows.keys()].map(suffix => (
          <Rect key={suffix} width="100%" height="100%" fill={`url(#${id}${suffix})`} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
