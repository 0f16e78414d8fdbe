import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/tokens';
import { TextButton } from './TextButton';

/** A centered row of links to Terms and Privacy. `children` are TextButtons that precede them. */
export function LegalLinks({ children }) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <View style={styles.links}>
      {children}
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
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xs,
  },
});
