import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SIZES, SPACING } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ModalFrame } from './ModalFrame';

/** A bottom sheet. `children` bring their own scrolling; `isTall` fixes it at the full height. */
export function Sheet({ title, isTall, onDismiss, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);

  return (
    <ModalFrame title={title} justifyContent="flex-end" onDismiss={onDismiss}>
      <View
        style={[
          styles.sheet,
          isTall && styles.tall,
          { backgroundColor: colors.card, paddingBottom: insets.bottom + SPACING.sm },
        ]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="header" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            label={t('common.close')}
            size={22}
            color="secondaryText"
            onPress={onDismiss}
          />
        </View>
        {children}
      </View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    flexShrink: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  tall: { flexGrow: 1 },
  header: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1, minWidth: 0, paddingVertical: SPACING.sm },
});
