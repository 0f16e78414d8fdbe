import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { PurchaseStatus } from '../../stores/purchases/purchaseStatus';

const NOTICE_STYLES = {
  [PurchaseStatus.PENDING]: { tone: 'warning', icon: 'time-outline' },
  [PurchaseStatus.CONFIRMING]: { tone: 'warning', icon: 'sync-outline' },
  [PurchaseStatus.REFUSED]: { tone: 'error', icon: 'alert-circle-outline' },
  [PurchaseStatus.NOTHING_TO_RESTORE]: { tone: 'accent', icon: 'information-circle-outline' },
  storeUnreachable: { tone: 'warning', icon: 'cloud-offline-outline' },
  storeMissing: { tone: 'warning', icon: 'storefront-outline' },
};

export function PurchaseNotice({ isStoreUnreachable }) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { status, errorCode } = useStore(useStores().purchases);

  function findNoticeName() {
    if (!billing) {
      return 'storeMissing';
    }
    if (status in NOTICE_STYLES) {
      return status;
    }
    return isStoreUnreachable ? 'storeUnreachable' : null;
  }

  const name = findNoticeName();
  if (!name) {
    return null;
  }
  return (
    <Notice
      {...NOTICE_STYLES[name]}
      title={t(`upgrade.notices.${name}.title`)}
      message={t(errorCode ? `errors.${errorCode}` : `upgrade.notices.${name}.message`)}
    />
  );
}
