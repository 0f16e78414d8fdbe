// Every function skips parts that are null, undefined, false or empty.

export function joinWords(parts) {
  return parts.filter(Boolean).join(' ');
}

export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

export function joinLines(parts) {
  return parts.filter(Boolean).join('\n');
}

export function joinParagraphs(parts) {
  return parts.filter(Boolean).join('\n\n');
}
