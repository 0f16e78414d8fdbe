import { encodeHostname } from './encodeHostname.js';

/** Browsers accept missing slashes. A dotted name must follow then, so that `HTTP:404` is text. */
const WEB_SCHEME_PATTERN = /^https?:(?:[/\\]|[\w-]+\.[a-z])/i;
const ANY_SCHEME_PATTERN = /^[a-z][a-z0-9+-]*:/i;
/** `URL` drops line breaks and tabs, which would join a second line of text to the host. */
const CONTROL_CHARACTERS = /\p{Cc}/u;

export const LinkWarning = Object.freeze({
  LOOK_ALIKE: 'lookAlike',
  USER_INFO: 'userInfo',
  UNENCRYPTED: 'unencrypted',
});

function parseUrlWithAsciiHost(text) {
  try {
    const url = new URL(text);
    const asciiHostname = encodeHostname(url.hostname);
    if (asciiHostname === null) {
      return null;
    }
    url.hostname = asciiHostname;
    // The setter ignores an invalid host instead of throwing.
    return encodeHostname(url.hostname) === url.hostname ? url : null;
  } catch {
    return null;
  }
}

function listWarnings(url) {
  const warnings = [];
  if (url.hostname.split('.').some((label) => label.startsWith('xn--'))) {
    warnings.push(LinkWarning.LOOK_ALIKE);
  }
  if (url.username || url.password) {
    warnings.push(LinkWarning.USER_INFO);
  }
  if (url.protocol === 'http:') {
    warnings.push(LinkWarning.UNENCRYPTED);
  }
  return warnings;
}

/**
 * Returns `{ url, hostname, warnings }` for an http or https URL, otherwise null. `url` is ASCII
 * and serialized, so every browser reads `hostname` from it. `warnings` lists LinkWarning values.
 */
export function parseWebUrl(text) {
  const trimmedText = text.trim();
  if (!WEB_SCHEME_PATTERN.test(trimmedText) || CONTROL_CHARACTERS.test(trimmedText)) {
    return null;
  }
  const url = parseUrlWithAsciiHost(trimmedText);
  return url && { url: url.href, hostname: url.hostname, warnings: listWarnings(url) };
}

/** Like parseWebUrl, for a field that is known to hold a web address and can omit the scheme. */
export function parseWebAddress(address) {
  return parseWebUrl(ANY_SCHEME_PATTERN.test(address) ? address : `https://${address}`);
}
