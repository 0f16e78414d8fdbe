/** With the `u` flag, this range matches only a surrogate that is not part of a pair. */
const LONE_SURROGATES = /[\ud800-\udfff]/gu;
const PERCENT_ENCODED_BYTES = /(?:%[0-9a-f]{2})+/gi;

/** Like encodeURIComponent, but replaces a lone surrogate instead of throwing. */
export function encodeUrlComponent(text) {
  return encodeURIComponent(text.replace(LONE_SURROGATES, '\ufffd'));
}

function decodeBytes(encodedBytes) {
  try {
    return decodeURIComponent(encodedBytes);
  } catch {
    const latin1Codes = encodedBytes.split('%').slice(1);
    return latin1Codes.map((hex) => String.fromCharCode(parseInt(hex, 16))).join('');
  }
}

/** Like decodeURIComponent, but keeps a stray `%` and reads invalid UTF-8 as Latin-1. */
export function decodeUrlComponent(text) {
  return text.replace(PERCENT_ENCODED_BYTES, decodeBytes);
}

/** Serializes the non-empty `parameters` with a leading `?`, or returns ''. A space is `%20`. */
export function createQueryString(parameters) {
  const pairs = Object.entries(parameters)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeUrlComponent(value)}`);
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

/** Returns the decoded value of the parameter `name` (lower case) in `query`, or null. */
export function getQueryParameter(query, name) {
  const pair = query.split('&').find((entry) => entry.toLowerCase().startsWith(`${name}=`));
  return pair ? decodeUrlComponent(pair.slice(name.length + 1)) : null;
}
