import { StyleSheet, Text, useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from '../../constants/colors';
import { TEXT_STYLES } from '../../constants/typography';

export function FakeAdBanner() {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return <Text style={[styles.text, { color: colors.secondaryText }]}>Sample banner</Text>;
}

const styles = StyleSheet.create({ text: TEXT_STYLES.caption });
