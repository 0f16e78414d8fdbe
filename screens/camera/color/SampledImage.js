import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { RADII, SIZES } from '../../../constants/tokens';
import { clampToImage } from '../../../utils/color/clampToImage';
import { createPhotoViewport } from '../../../utils/document/photoViewport';
import { getDistance } from '../../../utils/document/quadrilateral';
import { Crosshair } from './Crosshair';
import { SampleMagnifier } from './SampleMagnifier';

const CROSSHAIR_SIZE = 56;
const GRAB_RADIUS = SIZES.touchTarget;
const MIN_DRAG_DISTANCE = 3;
const NO_OFFSET = { x: 0, y: 0 };

/** `image` fitted into `viewSize`, with the crosshair on the pixel `point`. */
export function SampledImage({ image, viewSize, point, hex, onMove }) {
  const { t } = useTranslation();
  const [grabOffset, setGrabOffset] = useState(NO_OFFSET);
  const { scale, toViewPoint } = createPhotoViewport({ ...image, rotation: 0 }, viewSize, 0);
  const origin = toViewPoint({ x: 0, y: 0 });
  const pixelCenter = { x: point.x + 0.5, y: point.y + 0.5 };
  const crosshair = toViewPoint(pixelCenter);

  function moveCrosshair(touch, offset) {
    const x = (touch.x + offset.x - origin.x) / scale;
    const y = (touch.y + offset.y - origin.y) / scale;
    onMove(clampToImage({ x, y }, image));
  }

  /** A touch near the crosshair grabs it where it is. Any other touch moves it there. */
  function beginDrag(touch) {
    const isGrab = getDistance(touch, crosshair) <= GRAB_RADIUS;
    const offset = isGrab ? { x: crosshair.x - touch.x, y: crosshair.y - touch.y } : NO_OFFSET;
    setGrabOffset(offset);
    moveCrosshair(touch, offset);
  }

  const pan = Gesture.Pan()
    .withTestId('crosshair')
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(beginDrag)
    .onUpdate((touch) => moveCrosshair(touch, grabOffset));
  // A tap always means its own position, also within the grab radius.
  const tap = Gesture.Tap()
    .withTestId('photo')
    .runOnJS(true)
    .onEnd((touch) => moveCrosshair(touch, NO_OFFSET));
  const imageFrame = {
    left: origin.x,
    top: origin.y,
    width: image.width * scale,
    height: image.height * scale,
  };
  const crosshairPosition = {
    left: crosshair.x - CROSSHAIR_SIZE / 2,
    top: crosshair.y - CROSSHAIR_SIZE / 2,
  };

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Image
          accessible
          aria-label={t('color.picker.photo')}
          source={{ uri: image.uri }}
          style={[styles.image, imageFrame]}
        />
        <SampleMagnifier image={image} center={pixelCenter} hex={hex} viewScale={scale} />
        <Crosshair hex={hex} size={CROSSHAIR_SIZE} style={[styles.crosshair, crosshairPosition]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', borderRadius: RADII.badge },
  crosshair: { position: 'absolute' },
});
