import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';
import { LinkWarning } from '../../utils/links/parseWebUrl';
import { AppText } from '../AppText';
import { Notice } from '../Notice';

const WARNING_ICONS = {
  [LinkWarning.LOOK_ALIKE]: 'text-outline',
  [LinkWarning.USER_INFO]: 'at-outline',
  [LinkWarning.UNENCRYPTED]: 'lock-open-outline',
};

/** The content of the dialog before a link opens. The host wraps and is never truncated. */
export function LinkDetails({ link }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <View style={[styles.address, { backgroundColor: colors.control }]}>
        <AppText variant="mono">{link.hostname}</AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={3}>
          {link.url}
        </AppText>
      </View>
      {link.warnings.map((warning) => (
        <Notice
          key={warning}
          icon={WARNING_ICONS[warning]}
          message={t(`links.warnings.${warning}`)}
        />
      ))}
      <AppText color="secondaryText">{t('links.advice')}</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  address: { gap: 2, padding: SPACING.md, borderRadius: RADII.control },
});
