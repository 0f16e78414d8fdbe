import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../contexts/ThemeContext';

const TOP_FADE_HEIGHT = 48;
/** The shutter row, the mode switcher and a fade above them. */
const BOTTOM_HEIGHT = 230;

/** Darkens the preview behind the status bar and the mode names, which are white. */
export function CameraScrims() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <>
      <LinearGradient
        colors={[colors.cameraShade, colors.cameraScrimClear]}
        style={[styles.scrim, { top: 0, height: insets.top + TOP_FADE_HEIGHT }]}
      />
      <LinearGradient
        colors={[colors.cameraScrimClear, colors.cameraShade, colors.cameraScrim]}
        locations={[0, 0.35, 1]}
        style={[styles.scrim, { bottom: 0, height: insets.bottom + BOTTOM_HEIGHT }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
