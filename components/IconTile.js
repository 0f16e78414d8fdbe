import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { Icon } from './Icon';

const RADIUS_RATIO = 0.32;
const ICON_RATIO = 0.52;

/** An icon on its tone's tint. */
export function IconTile({ icon, tone = 'accent', size = 44 }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * RADIUS_RATIO };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={Math.round(size * ICON_RATIO)} color={`${tone}Text`} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
