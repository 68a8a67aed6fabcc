import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { MARK_OUTLINE, shapeOf, type Size } from '../../../../domain/marks';
import type { Mark } from '../../../../domain/schemas/photo';
import { colors, FONT_FAMILY } from '../../../theme';

interface MarkProps extends Size {
  mark: Mark;
  isSelected: boolean;
}

const DrawnMark = memo(function DrawnMark({ mark, isSelected, ...size }: MarkProps) {
  const shape = shapeOf(mark, size);
  const outline = isSelected
    ? { stroke: colors.brand, strokeWidth: shape.outlineWidth * 2.2 }
    : { stroke: MARK_OUTLINE, strokeWidth: shape.outlineWidth };

  if (shape.type === 'text') {
    const { x, y, fontSize } = shape;
    return [outline, { fill: shape.ink }].map((pen, layer) => (
      <SvgText
        key={layer}
        {...{ x, y, fontSize }}
        {...pen}
        fontFamily={FONT_FAMILY}
        fontWeight="900"
        textAnchor="middle"
      >
        {shape.value}
      </SvgText>
    ));
  }
  return [outline, { stroke: shape.ink, strokeWidth: shape.strokeWidth }].map((pen, layer) =>
    shape.type === 'circle' ? (
      <Circle key={layer} cx={shape.cx} cy={shape.cy} r={shape.r} {...pen} />
    ) : (
      <Path key={layer} d={shape.path} {...pen} />
    ),
  );
});

interface Props {
  marks: Mark[];
  photo: Size;
  /** The part of the photo that fills the layer, as an SVG view box. By default it is cropped to fit. */
  viewBox?: string;
  selected?: Mark;
}

/** Draws marks over its parent. It is never larger than that, however far the photo is zoomed. */
export const MarkLayer = ({ marks, photo: { width, height }, viewBox, selected }: Props) => (
  <View aria-hidden style={styles.layer}>
    <Svg
      width="100%"
      height="100%"
      viewBox={viewBox ?? `0 0 ${width} ${height}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {marks.map((mark, index) => (
          <DrawnMark key={index} {...{ mark, width, height }} isSelected={mark === selected} />
        ))}
      </G>
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
