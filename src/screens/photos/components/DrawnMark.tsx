import { memo } from 'react';
import { Circle, Path, Text as SvgText } from 'react-native-svg';
import { MARK_OUTLINE, shapeOf, type Size } from '../../../../domain/marks';
import type { Mark } from '../../../../domain/schemas/photo';
import { colors, FONT_FAMILY } from '../../../theme';

interface MarkProps extends Size {
  mark: Mark;
  isSelected?: boolean;
}

export const DrawnMark = memo(function DrawnMark({ mark, isSelected, ...size }: MarkProps) {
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
