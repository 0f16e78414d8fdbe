import { Appearance } from 'react-native';

/** Sets the color scheme of what the system draws: the tab bar, the keyboard and share sheets. */
export function createSystemAppearance() {
  return {
    setAppearance(appearance) {
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    },
  };
}
