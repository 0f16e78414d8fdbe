import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useStores } from '../../../contexts/StoresContext';
import { MAX_DOCUMENT_PAGE_COUNT } from '../../../functions/shared/limits';
import { useDateFormats } from '../../../hooks/useDateFormats';
import { useScan } from '../../../hooks/useScan';
import { useToast } from '../../../hooks/useToast';

/**
 * Adds photos to `initialScanId`, or to a draft that the first photo creates. `progress` is
 * `{ pageNumber, pageCount }` while several images are being added.
 */
export function usePageCapture(initialScanId) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { documents } = useStores();
  const { formatDateTime } = useDateFormats();
  const { showToast } = useToast();
  const [scanId, setScanId] = useState(initialScanId);
  const [progress, setProgress] = useState(null);
  const abortControllerRef = useRef(null);
  const scan = useScan(scanId);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function handlePageAdded({ id }) {
    setScanId(id);
    setProgress(
      (current) =>
        current && { ...current, pageNumber: Math.min(current.pageNumber + 1, current.pageCount) },
    );
  }

  function reportOmittedImages({ refusedCount, unreadableCount }) {
    const messages = [
      refusedCount > 0 &&
        t('document.refusedImages', { count: refusedCount, maxPageCount: MAX_DOCUMENT_PAGE_COUNT }),
      unreadableCount > 0 && t('document.unreadableImages', { count: unreadableCount }),
    ].filter(Boolean);
    if (messages.length > 0) {
      showToast(messages.join(' '));
    }
  }

  async function addPages(sourceUris) {
    abortControllerRef.current = new AbortController();
    setProgress(sourceUris.length > 1 ? { pageNumber: 1, pageCount: sourceUris.length } : null);
    try {
      const omittedCounts = await documents.addPages(scanId, sourceUris, {
        title: t('document.defaultTitle', { dateTime: formatDateTime(clock.now()) }),
        signal: abortControllerRef.current.signal,
        onPageAdded: handlePageAdded,
      });
      reportOmittedImages(omittedCounts);
    } finally {
      setProgress(null);
    }
  }

  return {
    scan,
    progress,
    addPages,
    resumeDraft: setScanId,
    cancelImport: () => abortControllerRef.current?.abort(),
  };
}
