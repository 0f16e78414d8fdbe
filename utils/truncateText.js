/** Collapses white space and cuts `text` to `maxLength` without splitting a surrogate pair. */
export function truncateText(text, maxLength) {
  const singleLine = text.replace(/\s+/g, ' ').trim();
  if (singleLine.length <= maxLength) {
    return singleLine;
  }
  const prefix = singleLine.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '');
  return `${prefix.trimEnd()}…`;
}
