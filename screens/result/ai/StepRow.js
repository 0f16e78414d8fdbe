import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RADII, SPACING } from '../../../constants/tokens';
import { useTheme } from '../../../contexts/ThemeContext';
import { useIsLargeType } from '../../../hooks/useIsLargeType';
import { TextRow } from './TextRow';

export function StepRow({ stepNumber, text, children }) {
  const { colors } = useTheme();
  const isLargeType = useIsLargeType();
  const marker = (
    <View
      style={[
        styles.marker,
        isLargeType && styles.largeMarker,
        { backgroundColor: colors.accentTint },
      ]}
    >
      <AppText variant="section" color="accentText">
        {stepNumber}
      </AppText>
    </View>
  );
  return (
    <TextRow text={text} leading={marker}>
      {children}
    </TextRow>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -2,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
  },
  largeMarker: { minWidth: 36, minHeight: 36 },
});
