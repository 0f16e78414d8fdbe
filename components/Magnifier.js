import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';

export const MAGNIFIER_SIZE = 112;
const RADIUS = MAGNIFIER_SIZE / 2;

/**
 * A round lens centered on `point` of the image at `uri`. `point` and `imageSize` are in image
 * pixels, `scale` is in screen points per pixel, and `rotation` is in degrees clockwise.
 * `style` positions the lens; `children` are drawn over the image, as a crosshair.
 */
export function Magnifier({ uri, imageSize, point, scale, rotation = 0, label, style, children }) {
  const { colors } = useTheme();
  const imageStyle = {
    width: imageSize.width * scale,
    height: imageSize.height * scale,
    transform: [{ translateX: RADIUS - point.x * scale }, { translateY: RADIUS - point.y * scale }],
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.lens, { backgroundColor: colors.cameraBackground }, style]}
    >
      <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${rotation}deg` }] }]}>
        <Image aria-hidden source={{ uri }} fadeDuration={0} style={[styles.image, imageStyle]} />
      </View>
      {children}
      <View style={[styles.rim, { borderColor: colors.onFill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  lens: {
    position: 'absolute',
    width: MAGNIFIER_SIZE,
    height: MAGNIFIER_SIZE,
    borderRadius: RADIUS,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  image: { position: 'absolute' },
  rim: { ...StyleSheet.absoluteFill, borderRadius: RADIUS, borderWidth: 3 },
});
