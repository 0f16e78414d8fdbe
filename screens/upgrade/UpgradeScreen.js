import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextButton } from '../../components/TextButton';
import { SPACING } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { FREE_DAILY_ANALYSIS_COUNT } from '../../functions/shared/limits';
import { useAccount } from '../../hooks/useAccount';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useGoBack } from '../../hooks/useGoBack';
import { PurchaseStatus } from '../../stores/purchases/purchaseStatus';
import { PlanTable } from './PlanTable';
import { PremiumHero } from './PremiumHero';
import { PurchaseButtons } from './PurchaseButtons';
import { PurchaseNotice } from './PurchaseNotice';
import { usePremiumProduct } from './usePremiumProduct';

function useHeroProps() {
  const { t } = useTranslation();
  const { reason } = useLocalSearchParams();
  const { account, isPremium, remainingCount } = useAccount();
  const { formatDate } = useDateFormats();
  const status = useStore(useStores().purchases, (state) => state.status);

  if (isPremium) {
    const textKey = status === PurchaseStatus.SUCCEEDED ? 'upgrade.succeeded' : 'upgrade.active';
    const values = { dailyQuota: account.dailyQuota, date: formatDate(account.premiumUntil) };
    return {
      icon: 'checkmark',
      title: t(`${textKey}.title`),
      message: t(`${textKey}.message`, values),
    };
  }
  const isLimitReached = reason === 'limit' && !remainingCount;
  const message = isLimitReached
    ? t('upgrade.limitReached', { dailyQuota: FREE_DAILY_ANALYSIS_COUNT })
    : t('upgrade.pitch');
  return { icon: 'sparkles', title: t('upgrade.title'), message };
}

/** `?reason=limit` explains that the daily quota is used up. */
export function UpgradeScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { billing } = useServices();
  const { purchases } = useStores();
  const { isPremium } = useAccount();
  const productQuery = usePremiumProduct();
  const heroProps = useHeroProps();
  const isOffered = billing !== null && !isPremium;

  useEffect(() => purchases.dismissOutcome, [purchases]);

  const footer = (
    <>
      {isOffered ? (
        <PurchaseButtons productQuery={productQuery} />
      ) : (
        <Button label={t('upgrade.done')} onPress={goBack} />
      )}
      <View style={styles.smallPrint}>
        <AppText variant="caption" color="secondaryText" isCentered style={styles.renewal}>
          {t(isPremium ? 'upgrade.manage' : 'upgrade.renewal')}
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
    </>
  );

  return (
    <Screen header={<ScreenHeader backStyle="close" />} contentStyle={styles.content}>
      <PremiumHero {...heroProps} />
      <PlanTable />
      <View style={styles.footer}>
        {!isPremium && <PurchaseNotice isStoreUnreachable={productQuery.isError} />}
        {footer}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  footer: { marginTop: 'auto', gap: SPACING.sm },
  smallPrint: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
  renewal: { flexShrink: 1 },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
