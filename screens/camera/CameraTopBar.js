import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { MODES } from '../../constants/modes';
import { SIZES, SPACING } from '../../constants/tokens';
import { MAX_NAVIGATION_TITLE_FONT_SCALE } from '../../constants/typography';
import { useGoBack } from '../../hooks/useGoBack';
import { CameraButton, CameraPill } from './CameraButton';
import { useCamera } from './CameraContext';

export function CameraTopBar() {
  const { t } = useTranslation();
  const { mode, isLightOn, toggleLight } = useCamera();
  const goBack = useGoBack();

  return (
    <View style={styles.bar}>
      <CameraButton
        icon="close"
        label={t('common.close')}
        size={SIZES.touchTarget}
        onPress={goBack}
      />
      <CameraPill style={styles.label}>
        <Icon name={MODES[mode].icon} size={18} color="onFill" />
        <AppText
          role="heading"
          variant="bodyMedium"
          color="onFill"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_NAVIGATION_TITLE_FONT_SCALE}
          style={styles.title}
        >
          {t(`modes.${mode}.name`)}
        </AppText>
      </CameraPill>
      <CameraButton
        role="switch"
        aria-checked={isLightOn}
        icon={isLightOn ? 'flash' : 'flash-off-outline'}
        label={t('camera.flash')}
        isActive={isLightOn}
        size={SIZES.touchTarget}
        onPress={toggleLight}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.sm,
  },
  label: { minHeight: SIZES.touchTarget, flexShrink: 1 },
  title: { flexShrink: 1 },
});
