export function splitLines(text) {
  return text.split(/\r\n|[\r\n\u2028\u2029]/);
}
