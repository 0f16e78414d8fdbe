import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';

export function Spinner({ color = 'accentText', size = 'small', style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors[color]}
      size={size}
      style={style}
    />
  );
}

/** Fills a screen whose data is not loaded yet. */
export function ScreenSpinner() {
  return <Spinner size="large" style={styles.fill} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
