import punycode from 'punycode/punycode.js';

/** Invisible characters that UTS #46 removes from a host. */
const IGNORED_CHARACTERS = /\u00ad|\u034f|\u200b|\u2060|\u2064|\ufeff|[\ufe00-\ufe0f]/g;
/** Control, format (direction overrides, joiners), private-use and separator characters. */
const DISALLOWED_CHARACTERS = /[\p{Cc}\p{Cf}\p{Co}\p{Z}\ufffd]/u;
const ASCII_HOSTNAME_PATTERN = /^[a-z0-9_-]+(\.[a-z0-9_-]+)*\.?$/;
const IPV6_HOSTNAME_PATTERN = /^\[[0-9a-f:]+\]$/;

/**
 * Returns `hostname` in lower-case punycode, or null if it is not a valid host. The phone's `URL`
 * leaves non-ASCII hosts as they are, where a browser would convert them.
 */
export function encodeHostname(hostname) {
  if (IPV6_HOSTNAME_PATTERN.test(hostname)) {
    return hostname;
  }
  const visibleHostname = hostname.replace(IGNORED_CHARACTERS, '').normalize('NFKC');
  if (DISALLOWED_CHARACTERS.test(visibleHostname)) {
    return null;
  }
  // String.toLowerCase picks the final sigma by context, which UTS #46 does not.
  const lowerCaseHostname = [...visibleHostname].map((letter) => letter.toLowerCase()).join('');
  const labels = lowerCaseHostname.split(/[.\u3002]/);
  const asciiHostname = labels
    .map((label) => (/^[!-~]*$/.test(label) ? label : `xn--${punycode.encode(label)}`))
    .join('.');
  return ASCII_HOSTNAME_PATTERN.test(asciiHostname) ? asciiHostname : null;
}
