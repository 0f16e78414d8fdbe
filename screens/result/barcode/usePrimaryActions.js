import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useOpenAppUrl, useOpenLink } from '../../../components/links/useOpenLink';
import { useShare } from '../../../hooks/useShare';
import {
  createEmailUrl,
  createMapUrl,
  createPhoneUrl,
  createSmsUrl,
} from '../../../utils/barcode/createAppUrl';
import { createContactFile } from '../../../utils/barcode/createContactFile';
import { createEventFile } from '../../../utils/barcode/createEventFile';
import { getPayloadKind } from '../../../utils/barcode/parseBarcodePayload';
import { shortenGtin } from '../../../utils/barcode/payloads/gtin';
import { createAmazonSearchUrl } from '../../../utils/links/createAmazonSearchUrl';

/** Returns Button props for the main action of `payload`, and for a second one if it has one. */
export function usePrimaryActions(scan, payload) {
  const { t } = useTranslation();
  const { copyText, shareFile } = useShare();
  const openLink = useOpenLink();
  const openAppUrl = useOpenAppUrl();
  const { rawValue } = scan.result;

  function createAction(name, icon, onPress) {
    return { label: t(`barcode.actions.${name}`), icon, onPress };
  }

  function shareTextFile(text, extension, mimeType) {
    const bytes = new TextEncoder().encode(text);
    return shareFile({ title: scan.title, extension, mimeType, bytes });
  }

  const actionsByKind = {
    url: createAction('open', 'open-outline', () => openLink(payload.url)),
    wifi: payload.password
      ? createAction('copyPassword', 'key-outline', () => copyText(payload.password))
      : createAction('copyNetwork', 'copy-outline', () => copyText(payload.ssid)),
    contact: createAction('shareContact', 'person-add-outline', () =>
      shareTextFile(createContactFile(payload, rawValue), 'vcf', 'text/x-vcard'),
    ),
    event: createAction('shareEvent', 'calendar-outline', () =>
      shareTextFile(createEventFile(payload, scan), 'ics', 'text/calendar'),
    ),
    product: createAction('searchAmazon', 'cart-outline', () =>
      openLink(createAmazonSearchUrl(shortenGtin(payload.gtin))),
    ),
    email: createAction('writeEmail', 'mail-outline', () => openAppUrl(createEmailUrl(payload))),
    phone: createAction('call', 'call-outline', () =>
      openAppUrl(createPhoneUrl(payload.phoneNumber)),
    ),
    sms: createAction('writeMessage', 'chatbubble-outline', () =>
      openAppUrl(createSmsUrl(payload, Platform.OS)),
    ),
    geo: createAction('openMap', 'map-outline', () =>
      openAppUrl(createMapUrl(payload, Platform.OS)),
    ),
    plain: createAction('copyText', 'copy-outline', () => copyText(rawValue)),
  };

  const isDigitalLink = payload.contentType === 'url' && Boolean(payload.gtin);
  return {
    primaryAction: actionsByKind[getPayloadKind(payload)],
    secondaryAction: isDigitalLink ? actionsByKind.product : null,
  };
}
