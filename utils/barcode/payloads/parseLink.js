import { parseWebAddress, parseWebUrl } from '../../links/parseWebUrl.js';
import { readEscapedFields } from './escapedFields.js';
import { parseDigitalLink } from './gs1.js';

/** The title ends before the scheme, or at the first colon when the address has no scheme. */
const URLTO_PATTERN = /^URLTO:(?:(.*?):)??(https?:\/\/.+)$/i;
const SCHEMELESS_URLTO_PATTERN = /^URLTO:(?:([^:]*):)?(.+)$/i;
const URL_LABEL_PATTERN = /^UR[LI]:\s*/i;
const BARE_WWW_PATTERN = /^www\.[^\s./]+\.[^\s./]/i;

/** Returns the address and title inside a MEBKM or URLTO bookmark, or null. */
function readBookmark(text) {
  const fields = readEscapedFields(text, 'MEBKM:');
  if (fields) {
    return { address: fields.getValue('URL') ?? '', title: fields.getValue('TITLE') };
  }
  const match = URLTO_PATTERN.exec(text) ?? SCHEMELESS_URLTO_PATTERN.exec(text);
  return match && { address: match[2].trim(), title: match[1] || null };
}

/** A GS1 Digital Link stays a url, and also has the fields of a product. */
export function parseLink(text) {
  const bookmark = readBookmark(text.trim());
  const address = bookmark?.address ?? text.trim().replace(URL_LABEL_PATTERN, '');
  const canOmitScheme = bookmark !== null || BARE_WWW_PATTERN.test(address);
  const link = canOmitScheme ? parseWebAddress(address) : parseWebUrl(address);
  if (!link) {
    return null;
  }
  return {
    contentType: 'url',
    url: link.url,
    hostname: link.hostname,
    title: bookmark?.title ?? null,
    ...parseDigitalLink(link.url),
  };
}
