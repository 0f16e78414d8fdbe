import { useState } from 'react';

/**
 * The index of the page that Crop shows. `selectIndex` selects whichever page is or will be at an
 * index, and `followPage` keeps the current page selected while the order changes.
 */
export function usePageSelection(pages) {
  const [selection, setSelection] = useState({ index: 0 });
  const followedIndex = pages.findIndex((page) => page.id === selection.pageId);
  const pageIndex =
    followedIndex >= 0 ? followedIndex : Math.min(selection.index, pages.length - 1);

  // Keeps `index` current, so that deleting the followed page selects its successor.
  if (followedIndex >= 0 && followedIndex !== selection.index) {
    setSelection({ ...selection, index: followedIndex });
  }

  return {
    pageIndex,
    selectIndex: (index) => setSelection({ index }),
    followPage: () => setSelection({ index: pageIndex, pageId: pages[pageIndex].id }),
  };
}
