const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  shortDate: { day: 'numeric', month: 'short' },
  month: { month: 'long', year: 'numeric' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dateTime: { day: 'numeric', month: 'short', year: 'numeric', hour: 'numeric', minute: '2-digit' },
};

// Creating an Intl formatter crosses into the platform on Hermes and is slow.
const formatters = new Map();

/** `style` is a key of DATE_STYLES. `timeZone` defaults to that of the device. */
export function formatTimestamp(timestamp, style, language, timeZone) {
  const key = `${language}:${style}:${timeZone}`;
  if (!formatters.has(key)) {
    const options = timeZone ? { ...DATE_STYLES[style], timeZone } : DATE_STYLES[style];
    formatters.set(key, new Intl.DateTimeFormat(language, options));
  }
  return formatters.get(key).format(timestamp);
}

/** The local midnight that starts the day of `timestamp`. */
export function getDayStart(timestamp) {
  return new Date(timestamp).setHours(0, 0, 0, 0);
}
