import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Point, Size } from '../../../../domain/marks';
import type { Mark } from '../../../../domain/schemas/photo';
import { IconButton, Row } from '../../../components/ui';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { space } from '../../../theme';
import { MAX_ZOOM, pin, place, pointOnPhoto, visiblePart, WHOLE_PHOTO } from '../viewport';
import { MarkLayer } from './MarkLayer';

/** What one finger's drag does. Points are fractions of the photo. */
export interface Drag {
  /** The marks to show while the finger is at this point. */
  preview?(to: Point): Mark[];
  finish(to: Point): void;
}

interface Props {
  photo: Size;
  uri?: string | null;
  label: string;
  marks: Mark[];
  selected?: number;
  /** Returns nothing to let the finger pan the photo. */
  onDragStart(from: Point, shown: Size, isZoomed: boolean): Drag | undefined;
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
  const { t } = useTranslation();
  const [viewport, setViewport] = useState(WHOLE_PHOTO);
  const [preview, setPreview] = useState<Mark[]>();
  const finger = useRef<{ from: Point; drag?: Drag }>(undefined);
  const pinch = useRef({ point: WHOLE_PHOTO.centre, zoom: 1 });
  const placed = place(photo, frame, viewport);

  const oneFinger = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(touch => {
      const from = pointOnPhoto(touch, placed);
      finger.current = { from, drag: onDragStart(from, placed, viewport.zoom > 1) };
    })
    .onUpdate(touch => {
      const { from, drag } = finger.current ?? {};
      if (drag) setPreview(drag.preview?.(pointOnPhoto(touch, placed)));
      else if (from) setViewport(pin(photo, frame, from, touch, viewport.zoom));
    })
    // A second finger means a pinch, so what the first one began is dropped.
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches > 1) finger.current = undefined;
    })
    .onFinalize(touch => {
      finger.current?.drag?.finish(pointOnPhoto(touch, placed));
      finger.current = undefined;
      setPreview(undefined);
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
            <MarkLayer marks={preview ?? marks} {...{ photo, viewBox, selected }} />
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
