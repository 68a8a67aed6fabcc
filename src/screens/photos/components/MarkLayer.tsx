import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import type { Size } from '../../../../domain/marks';
import type { Mark } from '../../../../domain/schemas/photo';
import { DrawnMark } from './DrawnMark';

interface Props {
  marks?: Mark[];
  photo: Size;
  /** The part of the photo that fills the layer, as an SVG view box. By default it is cropped to fit. */
  viewBox?: string;
  selected?: Mark;
  children?: ReactNode;
}

/** Draws marks over its parent. It is never larger than that, however far the photo is zoomed. */
export const MarkLayer = ({
  marks,
  photo: { width, height },
  viewBox,
  selected,
  children,
}: Props) => (
  <View aria-hidden style={styles.layer}>
    <Svg
      width="100%"
      height="100%"
      viewBox={viewBox ?? `0 0 ${width} ${height}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {marks?.map((mark, index) => (
          <DrawnMark key={index} {...{ mark, width, height }} isSelected={mark === selected} />
        ))}
        {children}
      </G>
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
