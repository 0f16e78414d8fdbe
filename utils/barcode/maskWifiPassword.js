export const PASSWORD_MASK = '••••••••';

const WIFI_PAYLOAD_PATTERN = /WI-?FI[:;][^]*/i;
/** The value ends at a semicolon that starts another key, an empty field or the end of the text. */
const PASSWORD_FIELD_PATTERN = /([:;,\r\n]\s*P:)(?:\\[^]|[^;]|;(?!\s*(?:[a-z][\w-]*:|;|$)))+/gi;

/** Replaces the password of a Wi-Fi payload inside `text`, also of one that parseWifi rejects. */
export function maskWifiPassword(text) {
  return text.replace(WIFI_PAYLOAD_PATTERN, (payload) =>
    payload.replace(PASSWORD_FIELD_PATTERN, `$1${PASSWORD_MASK}`),
  );
}
