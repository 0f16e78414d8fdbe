import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useStores } from '../../contexts/StoresContext';
import { useAccount } from '../../hooks/useAccount';
import { isPurchaseInProgress, PurchaseStatus } from '../../stores/purchases/purchaseStatus';

export function PurchaseButtons({ productQuery }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { purchases } = useStores();
  const { isSignedIn } = useAccount();
  const status = useStore(purchases, (state) => state.status);
  const price = productQuery.data?.displayPrice;
  const openSignIn = () => router.navigate('/sign-in');

  function renderMainButton() {
    if (productQuery.isError) {
      return (
        <Button
          label={t('upgrade.retry')}
          isBusy={productQuery.isFetching}
          onPress={productQuery.refetch}
        />
      );
    }
    if (!isSignedIn) {
      return <Button label={t('upgrade.signIn')} onPress={openSignIn} />;
    }
    const isBuying = status === PurchaseStatus.BUYING;
    return (
      <Button
        label={price ? t('upgrade.subscribeForPrice', { price }) : t('upgrade.subscribe')}
        isBusy={!price || isBuying}
        disabled={isPurchaseInProgress(status) && !isBuying}
        onPress={purchases.buyPremium}
      />
    );
  }

  const isRestoring = status === PurchaseStatus.RESTORING;
  return (
    <>
      {!isSignedIn && price && (
        <AppText variant="footnote" color="secondaryText" isCentered>
          {t('upgrade.signInReason', { price })}
        </AppText>
      )}
      {renderMainButton()}
      <Button
        variant="plain"
        label={t('upgrade.restore')}
        isBusy={isRestoring}
        disabled={isPurchaseInProgress(status) && !isRestoring}
        onPress={isSignedIn ? purchases.restorePremium : openSignIn}
      />
    </>
  );
}
