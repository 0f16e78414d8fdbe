import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/TextButton';
import { SPACING } from '../../constants/tokens';

export function SmallPrint({ text }) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <View style={styles.smallPrint}>
      <AppText variant="caption" color="secondaryText" isCentered style={styles.text}>
        {text}
      </AppText>
      <View style={styles.links}>
        <TextButton
          label={t('account.terms')}
          color="secondaryText"
          onPress={() => router.navigate('/terms')}
        />
        <TextButton
          label={t('account.privacy')}
          color="secondaryText"
          onPress={() => router.navigate('/privacy')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  smallPrint: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
