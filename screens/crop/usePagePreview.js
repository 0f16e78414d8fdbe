import { fromByteArray } from 'base64-js';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { getRenderKey } from '../../utils/document/documentRecord';
import { getCornersProblem } from '../../utils/document/quadrilateral';
import { renderPagePreview } from '../../utils/document/renderPage';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';

// Skia blocks the thread, so previews render one at a time with a pause for touches between them.
const enqueueRender = createSerialQueue();

/**
 * Renders `page` from the photo at `sourcePath` with the code that saves it. Returns `{ uri, error,
 * isCurrent }`; until `isCurrent`, `uri` is the previous rendering or undefined.
 */
export function usePagePreview(page, sourcePath, longSidePx) {
  const { files } = useServices();
  const [preview, setPreview] = useState(null);
  const renderKey = getRenderKey(page);

  const renderPreviewUri = useEffectEvent(async () => {
    if (getCornersProblem(page)) {
      return files.getFileUri(sourcePath);
    }
    const jpegBytes = renderPagePreview(await files.readFile(sourcePath), page, longSidePx);
    return `data:image/jpeg;base64,${fromByteArray(jpegBytes)}`;
  });

  useEffect(() => {
    let isStale = false;
    enqueueRender(async () => {
      await yieldToEventLoop();
      if (isStale) {
        return;
      }
      try {
        setPreview({ renderKey, uri: await renderPreviewUri() });
      } catch (error) {
        setPreview({ renderKey, error });
      }
    });
    return () => {
      isStale = true;
    };
  }, [renderKey]);

  return { uri: preview?.uri, error: preview?.error, isCurrent: preview?.renderKey === renderKey };
}
