const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  shortDate: { day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dateTime: { day: 'numeric', month: 'short', year: 'numeric', hour: 'numeric', minute: '2-digit' },
};

// Creating an Intl formatter crosses into the platform on Hermes and is slow.
const formatters = new Map();

/** `style` is `time`, `shortDate`, `date` or `dateTime`. */
export function formatTimestamp(timestamp, style, language) {
  const key = `${language}:${style}`;
  if (!formatters.has(key)) {
    formatters.set(key, new Intl.DateTimeFormat(language, DATE_STYLES[style]));
  }
  return formatters.get(key).format(timestamp);
}

/** The local midnight that starts the day of `timestamp`. */
export function getDayStart(timestamp) {
  return new Date(timestamp).setHours(0, 0, 0, 0);
}
