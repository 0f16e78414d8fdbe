/** Remembers the page's media queries for setColorScheme. Call it before the app is launched. */
export async function trackMediaQueries(page) {
  await page.addInitScript(() => {
    const matchMedia = window.matchMedia.bind(window);
    window.mediaQueries = [];
    window.matchMedia = (media) => {
      const query = matchMedia(media);
      window.mediaQueries.push(query);
      return query;
    };
  });
}

/** Chromium can drop its change event if a render reads `matches` first, so it is sent here too. */
export async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => {
    for (const query of window.mediaQueries.filter(({ media }) => media.includes('color-scheme'))) {
      query.dispatchEvent(
        new MediaQueryListEvent('change', { media: query.media, matches: query.matches }),
      );
    }
  });
}
