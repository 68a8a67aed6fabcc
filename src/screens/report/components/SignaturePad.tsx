import { useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { toFraction, type Point } from '../../../../domain/marks';
import type { Strokes } from '../../../../domain/schemas/signOff';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { Signature } from './Signature';

interface Props {
  label: string;
  strokes: Strokes;
  onChange: (strokes: Strokes) => void;
}

export function SignaturePad({ label, strokes, onChange }: Props) {
  const [size, onLayout] = useLayoutSize();
  const pen = useRef({ earlier: strokes, stroke: [] as Strokes[number] });

  function extend({ x, y }: Point) {
    if (!size) return;
    const { earlier, stroke } = pen.current;
    stroke.push([toFraction(x / size.width), toFraction(y / size.height)]);
    onChange([...earlier, [...stroke]]);
  }

  const drawing = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(touch => {
      pen.current = { earlier: strokes, stroke: [] };
      extend(touch);
    })
    .onUpdate(extend);

  return (
    <GestureDetector gesture={drawing}>
      <View accessible role="img" aria-label={label} collapsable={false} onLayout={onLayout}>
        <Signature strokes={strokes} />
      </View>
    </GestureDetector>
  );
}
