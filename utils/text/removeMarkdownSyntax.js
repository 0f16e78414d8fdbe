/** Returns `markdown` as plain text for search and sharing. Single asterisks stay, as in 2*3*4. */
export function removeMarkdownSyntax(markdown) {
  return markdown
    .replace(/!?\[([^[\]\n]*)\]\([^()\n]*\)/g, '$1')
    .replace(/^#{1,6} +|^> ?/gm, '')
    .replace(/^( *)[-*+] +/gm, '$1• ')
    .replace(/\*\*([^*\n]+)\*\*/g, '$1')
    .replace(/`/g, '')
    .replace(/\\([\\*_[\]<>#])/g, '$1');
}
