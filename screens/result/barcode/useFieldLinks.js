import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useOpenAppUrl, useOpenLink } from '../../../components/links/useOpenLink';
import { createEmailUrl, createMapUrl, createPhoneUrl } from '../../../utils/barcode/createAppUrl';
import { parseWebAddress } from '../../../utils/links/parseWebUrl';

/** Returns `{ icon, label, run(value) }` for each `linkType` of listPayloadFields. */
export function useFieldLinks() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const openAppUrl = useOpenAppUrl();

  return {
    phone: {
      icon: 'call-outline',
      label: t('barcode.actions.call'),
      run: (phoneNumber) => openAppUrl(createPhoneUrl(phoneNumber)),
    },
    email: {
      icon: 'mail-outline',
      label: t('barcode.actions.writeEmail'),
      run: (recipient) => openAppUrl(createEmailUrl({ recipient })),
    },
    map: {
      icon: 'map-outline',
      label: t('barcode.actions.openMap'),
      run: (query) => openAppUrl(createMapUrl({ query }, Platform.OS)),
    },
    web: {
      icon: 'open-outline',
      label: t('barcode.actions.open'),
      run: (address) => openLink(parseWebAddress(address)?.url ?? address),
    },
  };
}
