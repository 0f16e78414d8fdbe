/** `extractedTexts` maps the index of the first page of each extraction to its text. */
export function getExtractedText(scan) {
  return Object.values(scan.extractedTexts ?? {}).join('\n\n');
}
