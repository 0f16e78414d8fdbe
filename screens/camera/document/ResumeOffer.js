import { useState } from 'react';
import { useStore } from 'zustand';
import { UnfinishedDocumentNotice } from '../../../components/UnfinishedDocumentNotice';
import { useStores } from '../../../contexts/StoresContext';
import { isUnfinishedDocument } from '../../../utils/document/documentRecord';

/** Offers the newest unfinished document, if there is one. Taking a photo starts a new one instead. */
export function ResumeOffer({ onResume }) {
  const draft = useStore(useStores().scans, (state) => state.scans.find(isUnfinishedDocument));
  const [isDismissed, setIsDismissed] = useState(false);

  if (!draft || isDismissed) {
    return null;
  }
  return (
    <UnfinishedDocumentNotice
      draft={draft}
      onResume={() => onResume(draft.id)}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
