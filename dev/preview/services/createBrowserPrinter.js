/** A page cannot print to a file, so the print server's Chromium does. */
export function createBrowserPrinter(printServerUrl) {
  return {
    async createPdfFromHtml(html) {
      const response = await fetch(`${printServerUrl}/pdf`, { method: 'POST', body: html });
      if (!response.ok) {
        throw new Error(`The print server answered with status=${response.status}`);
      }
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
