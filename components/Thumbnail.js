import { Image, StyleSheet } from 'react-native';
import { RADII, SIZES } from '../constants/tokens';
import { useServices } from '../contexts/ServicesContext';
import { useTheme } from '../contexts/ThemeContext';

/** The stored image at `path` as a decorative square, for the start of a list row. */
export function Thumbnail({ path }) {
  const { files } = useServices();
  const { colors } = useTheme();
  return (
    <Image
      aria-hidden
      source={{ uri: files.getFileUri(path) }}
      style={[styles.thumbnail, { backgroundColor: colors.control, borderColor: colors.border }]}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
});
