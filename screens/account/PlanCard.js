import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { RADII, SIZES, SPACING } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';
import { useAccount } from '../../hooks/useAccount';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useIsLargeType } from '../../hooks/useIsLargeType';
import { QuotaMeter } from './QuotaMeter';

function Avatar({ email }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors.accentTint }]}>
      {email ? (
        <AppText variant="header" color="accentText">
          {[...email][0].toUpperCase()}
        </AppText>
      ) : (
        <Icon name="person-outline" color="accentText" />
      )}
    </View>
  );
}

export function PlanCard() {
  const { t } = useTranslation();
  const router = useRouter();
  const { account, user, isSignedIn, isPremium } = useAccount();
  const { formatDate } = useDateFormats();
  const isLargeType = useIsLargeType();
  const planLabel = isPremium
    ? t('account.premiumPlan', { date: formatDate(account.premiumUntil) })
    : t('account.freePlan');

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        {!isLargeType && <Avatar email={user?.email} />}
        <View style={styles.names}>
          <AppText
            variant="header"
            numberOfLines={isLargeType ? undefined : 1}
            ellipsizeMode="middle"
          >
            {isSignedIn ? user.email : t('account.signedOut')}
          </AppText>
          {account && (
            <View style={styles.plan}>
              {isPremium && <Icon name="sparkles" size={13} color="accentText" />}
              <AppText
                variant="footnote"
                color={isPremium ? 'accentText' : 'secondaryText'}
                style={styles.names}
              >
                {planLabel}
              </AppText>
            </View>
          )}
        </View>
      </View>
      <QuotaMeter />
      {!isPremium && (
        <View style={styles.actions}>
          <Button
            icon="sparkles"
            label={t('account.upgrade')}
            onPress={() => router.navigate('/upgrade')}
          />
          {!isSignedIn && (
            <Button
              variant="secondary"
              label={t('account.signIn')}
              onPress={() => router.navigate('/sign-in')}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.screen },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  avatar: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  names: { flex: 1 },
  plan: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  actions: { gap: SPACING.sm },
});
