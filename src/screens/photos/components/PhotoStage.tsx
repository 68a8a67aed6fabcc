import { useRef, useState, useSyncExternalStore } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, State } from 'react-native-gesture-handler';
import type { Point, Size } from '../../../../domain/marks';
import type { Mark } from '../../../../domain/schemas/photo';
import { IconButton, Row } from '../../../components/ui';
import { createSignal, type Signal } from '../../../signal';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useText } from '../../../text';
import { space } from '../../../theme';
import { MAX_ZOOM, pin, place, pointOnPhoto, visiblePart, WHOLE_PHOTO } from '../viewport';
import { DrawnMark } from './DrawnMark';
import { MarkLayer } from './MarkLayer';

/** What one finger's drag does. Points are fractions of the photo. */
export interface Drag {
  /** The mark under the finger while it is at this point. */
  preview?(to: Point): Mark | null;
  /** The existing mark that the preview stands in for. */
  lifts?: Mark;
  finish(to: Point): void;
}

interface Props {
  photo: Size;
  uri?: string | null;
  label: string;
  marks: Mark[];
  selected?: Mark;
  /** Returns nothing to let the finger pan the photo. */
  onDragStart(from: Point, shown: Size, isZoomed: boolean): Drag | undefined;
}

/** Follows the finger by itself, so that nothing else is drawn again while it moves. */
function MovingMark({ moving, photo }: { moving: Signal<Mark | null>; photo: Size }) {
  const mark = useSyncExternalStore(moving.subscribe, moving.get);
  return mark && <DrawnMark mark={mark} width={photo.width} height={photo.height} />;
}

function Canvas({
  photo,
  uri,
  label,
  marks,
  selected,
  onDragStart,
  frame,
}: Props & { frame: Size }) {
  const { t } = useText();
  const [viewport, setViewport] = useState(WHOLE_PHOTO);
  const [lifted, setLifted] = useState<Mark>();
  const [moving] = useState(() => createSignal<Mark | null>(null));
  const finger = useRef<{ from: Point; to: Point; drag?: Drag }>(undefined);
  const pinch = useRef({ point: WHOLE_PHOTO.centre, zoom: 1 });
  const placed = place(photo, frame, viewport);

  const oneFinger = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(touch => {
      const from = pointOnPhoto(touch, placed);
      finger.current = { from, to: from, drag: onDragStart(from, placed, viewport.zoom > 1) };
    })
    .onUpdate(touch => {
      if (!finger.current) return;
      const { from, drag } = finger.current;
      const to = (finger.current.to = pointOnPhoto(touch, placed));
      setLifted(drag?.lifts);
      if (drag) moving.set(drag.preview?.(to) ?? null);
      else setViewport(pin(photo, frame, from, touch, viewport.zoom));
    })
    // A second finger means a pinch, so what the first one began is dropped.
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches > 1) finger.current = undefined;
    })
    .onFinalize(({ state }) => {
      // A back swipe or an incoming call cancels the touch, and must leave no mark.
      if (state !== State.CANCELLED) finger.current?.drag?.finish(finger.current.to);
      finger.current = undefined;
      setLifted(undefined);
      moving.set(null);
    });

  const twoFingers = Gesture.Pinch()
    .runOnJS(true)
    .onStart(({ focalX: x, focalY: y, scale }) => {
      finger.current = undefined;
      pinch.current = { point: pointOnPhoto({ x, y }, placed), zoom: viewport.zoom / scale };
    })
    .onUpdate(({ focalX: x, focalY: y, scale, numberOfPointers }) => {
      const { point, zoom } = pinch.current;
      if (numberOfPointers > 1) setViewport(pin(photo, frame, point, { x, y }, zoom * scale));
    });

  const middle = { x: frame.width / 2, y: frame.height / 2 };
  const zoomBy = (factor: number) => () =>
    setViewport(pin(photo, frame, pointOnPhoto(middle, placed), middle, viewport.zoom * factor));
  const seen = visiblePart(placed, frame);
  const viewBox = [seen.left - placed.left, seen.top - placed.top, seen.width, seen.height]
    .map(length => (length * photo.width) / placed.width)
    .join(' ');

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(oneFinger, twoFingers)}>
        <View accessible role="img" aria-label={label} collapsable={false} style={styles.stage}>
          <View style={[styles.photo, placed]}>
            {uri ? (
              <Image aria-hidden source={{ uri }} resizeMethod="scale" style={styles.stage} />
            ) : null}
          </View>
          <View style={[styles.photo, seen]}>
            <MarkLayer
              marks={marks.filter(mark => mark !== lifted)}
              {...{ photo, viewBox, selected }}
            />
            <MarkLayer {...{ photo, viewBox }}>
              <MovingMark {...{ moving, photo }} />
            </MarkLayer>
          </View>
        </View>
      </GestureDetector>
      <Row style={styles.zoom}>
        <IconButton
          variant="dark"
          icon="zoomOut"
          label={t('photos.zoomOut')}
          disabled={viewport.zoom === 1}
          onPress={zoomBy(0.5)}
        />
        <IconButton
          variant="dark"
          icon="zoomIn"
          label={t('photos.zoomIn')}
          disabled={viewport.zoom === MAX_ZOOM}
          onPress={zoomBy(2)}
        />
      </Row>
    </>
  );
}

/** A photo with its marks, fitted to the space it is given, that can be zoomed and drawn on. */
export function PhotoStage(props: Props) {
  const [frame, onLayout] = useLayoutSize();
  return (
    <View onLayout={onLayout} style={styles.stage}>
      {frame?.height ? <Canvas {...props} frame={frame} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  photo: { position: 'absolute', pointerEvents: 'none' },
  zoom: { position: 'absolute', right: space.md, bottom: space.md },
});
