import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { TextButton } from '../../components/TextButton';
import { useStores } from '../../contexts/StoresContext';
import { useAccount } from '../../hooks/useAccount';
import { isPurchaseInProgress, PurchaseStatus } from '../../stores/purchases/purchaseStatus';
import { PurchaseFooter } from './PurchaseFooter';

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
  const restoreButton = (
    <TextButton
      label={t(isRestoring ? 'upgrade.restoring' : 'upgrade.restore')}
      disabled={isPurchaseInProgress(status)}
      onPress={isSignedIn ? purchases.restorePremium : openSignIn}
    />
  );
  // The button of a signed-in user has the price already.
  const note =
    price && !isSignedIn ? t('upgrade.renewalWithPrice', { price }) : t('upgrade.renewal');

  return (
    <PurchaseFooter note={note} restoreButton={restoreButton}>
      {renderMainButton()}
    </PurchaseFooter>
  );
}
