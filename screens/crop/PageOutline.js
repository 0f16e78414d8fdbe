import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import { getBoundsCorners } from '../../utils/document/quadrilateral';

function createPolygonPath(points) {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}

/** Draws the quadrilateral of `points` over a view of `size`, and dims `dimmedPoints` outside it. */
export function PageOutline({ size, points, dimmedPoints = getBoundsCorners(size), color }) {
  const { colors } = useTheme();
  const outline = createPolygonPath(points);
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width={size.width} height={size.height}>
        <Path
          d={createPolygonPath(dimmedPoints) + outline}
          fill={colors.cameraBackground}
          fillOpacity={0.35}
          fillRule="evenodd"
        />
        <Path d={outline} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
