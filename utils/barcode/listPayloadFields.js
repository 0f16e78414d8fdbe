import { formatEventEnd, formatEventTime, formatProductDate } from './formatPayloadDates.js';
import { getPayloadKind } from './parseBarcodePayload.js';

const PRODUCT_DATE_FIELDS = ['productionDate', 'bestBeforeDate', 'expiryDate'];

function listProductFields(product, { language }) {
  return [
    ['gtin', product.gtin],
    ['batch', product.batch],
    ['serialNumber', product.serialNumber],
    ...PRODUCT_DATE_FIELDS.map((name) => [
      name,
      product[name] && formatProductDate(product[name], language),
    ]),
  ];
}

/** Each returns `[name, value, linkType]` entries. */
const FIELD_LISTERS = {
  url: (link, locale) => [
    ['title', link.title],
    ['website', link.hostname],
    ...listProductFields(link, locale),
  ],
  product: listProductFields,
  wifi: (network, { t }) => [
    ['ssid', network.ssid],
    ['identity', network.identity],
    ['password', network.password],
    ['security', network.security ?? (network.password ? null : t('barcode.openNetwork'))],
    ['visibility', network.isHidden && t('barcode.hiddenNetwork')],
  ],
  contact: (contact) => [
    ['organization', contact.organization],
    ['jobTitle', contact.jobTitle],
    ...contact.phoneNumbers.map((phoneNumber) => ['phoneNumber', phoneNumber, 'phone']),
    ...contact.emails.map((email) => ['email', email, 'email']),
    ...contact.addresses.map((address) => ['address', address, 'map']),
    ...contact.websites.map((website) => ['website', website, 'web']),
    ['note', contact.note],
  ],
  email: (email) => [
    ['email', email.recipient],
    ['subject', email.subject],
    ['body', email.body],
  ],
  phone: ({ phoneNumber }) => [['phoneNumber', phoneNumber]],
  sms: (sms) => [
    ['phoneNumber', sms.phoneNumber],
    ['body', sms.body],
  ],
  geo: (location) => [
    ['location', location.query],
    ['coordinates', location.coordinates?.replace(',', ', ')],
  ],
  event: (event, { language }) => [
    ['start', event.start && formatEventTime(event.start, language)],
    ['end', event.end && formatEventEnd(event, language)],
    ['location', event.location, 'map'],
    ['description', event.description],
  ],
  plain: () => [],
};

/**
 * Returns the non-empty `{ name, value, linkType }` fields to show. `name` is a key of
 * `barcode.fields`; `linkType` is 'phone', 'email', 'map', 'web' or undefined. `locale` is
 * `{ t, language }`.
 */
export function listPayloadFields(payload, locale) {
  return FIELD_LISTERS[getPayloadKind(payload)](payload, locale)
    .filter(([, value]) => value)
    .map(([name, value, linkType]) => ({ name, value, linkType }));
}
