import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../constants/tokens';
import { useTheme } from '../contexts/ThemeContext';
import { Card } from './Card';

/** A bordered group with a divider between its children. */
export function ListGroup({ children, style, ...viewProps }) {
  const { colors } = useTheme();
  return (
    <Card style={[styles.group, style]} {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && [styles.divider, { borderColor: colors.border }]}>
          {child}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0, borderRadius: RADII.group, overflow: 'hidden' },
  divider: { borderTopWidth: 1 },
});
