import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { FREE_DAILY_ANALYSIS_COUNT } from '../../functions/shared/limits';
import { useAccount } from '../../hooks/useAccount';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsLargeType } from '../../hooks/useIsLargeType';
import { PurchaseStatus } from '../../stores/purchases/purchaseStatus';
import { PlanTable } from './PlanTable';
import { PremiumHero } from './PremiumHero';
import { PurchaseButtons } from './PurchaseButtons';
import { PurchaseFooter } from './PurchaseFooter';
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
  const goBack = useGoBack();
  const { billing } = useServices();
  const { purchases } = useStores();
  const { isPremium } = useAccount();
  const productQuery = usePremiumProduct();
  const heroProps = useHeroProps();
  const isLargeType = useIsLargeType();
  const isOffered = billing !== null && !isPremium;

  useEffect(() => purchases.dismissOutcome, [purchases]);

  const footer = isOffered ? (
    <PurchaseButtons productQuery={productQuery} />
  ) : (
    <PurchaseFooter note={isPremium && t('upgrade.manage')}>
      <Button label={t('common.done')} onPress={goBack} />
    </PurchaseFooter>
  );

  const notice = !isPremium && <PurchaseNotice isStoreUnreachable={productQuery.isError} />;

  // Under large type a fixed footer would cover the plans, so it scrolls with them. The notice
  // then stands directly above it, to be in view after a press.
  return (
    <Screen
      header={<ScreenHeader backStyle="close" />}
      footer={isLargeType ? null : footer}
      contentStyle={!isLargeType && styles.content}
    >
      <PremiumHero {...heroProps} />
      {!isLargeType && notice}
      <PlanTable />
      {isLargeType && notice}
      {isLargeType && footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: 0, paddingBottom: 0 },
});
