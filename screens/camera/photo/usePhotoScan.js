import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../../contexts/StoresContext';
import { useOpenAnalysis } from '../../../hooks/useOpenAnalysis';
import { useScan } from '../../../hooks/useScan';

/** Saves photos as a scan of the AI tool `mode`, at once or page by page, and analyzes it. */
export function usePhotoScan(mode, initialDraftId) {
  const { t } = useTranslation();
  const { scans } = useStores();
  const openAnalysis = useOpenAnalysis();
  const [draftId, setDraftId] = useState(initialDraftId);
  const draft = useScan(draftId);

  function createDraft(sourceUris, fields) {
    return scans.createScan(
      { mode, title: t(`modes.${mode}.draftTitle`), ...fields },
      { sourceUris },
    );
  }

  async function analyzePhotos(sourceUris) {
    const scan = await createDraft(sourceUris);
    openAnalysis(scan.id);
  }

  async function addPages(sourceUris) {
    if (!draft) {
      const scan = await createDraft(sourceUris, { isCapturing: true });
      setDraftId(scan.id);
      return;
    }
    const imageUris = await scans.storePhotos(draft.id, sourceUris);
    await scans.updateScan(draft.id, (scan) => ({ imageUris: [...scan.imageUris, ...imageUris] }));
  }

  return {
    draftId,
    pageCount: draft?.imageUris.length ?? 0,
    analyzePhotos,
    addPages,
    analyzePages: () => openAnalysis(draft.id),
  };
}
