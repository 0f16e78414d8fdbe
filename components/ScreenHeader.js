import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../constants/tokens';
import { MAX_NAVIGATION_TITLE_FONT_SCALE } from '../constants/typography';
import { useGoBack } from '../hooks/useGoBack';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const BACK_BUTTONS = {
  back: { icon: 'arrow-back', labelKey: 'common.back' },
  close: { icon: 'close', labelKey: 'common.close' },
  dismiss: { icon: 'chevron-down', labelKey: 'common.close' },
};

/** The header of a stack screen. `children` are up to two IconButtons at its end. */
export function ScreenHeader({ title, backStyle = 'back', onBack, children }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const actionCount = Math.max(1, Children.toArray(children).length);
  const { icon, labelKey } = BACK_BUTTONS[backStyle];

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton icon={icon} label={t(labelKey)} onPress={onBack ?? goBack} />
      </View>
      {Boolean(title) && (
        <AppText
          role="heading"
          variant="header"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_NAVIGATION_TITLE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.end, { minWidth: actionCount * SIZES.touchTarget }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
  side: { flex: 1, minWidth: SIZES.touchTarget, flexDirection: 'row' },
  end: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
