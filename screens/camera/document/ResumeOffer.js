import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../../components/Notice';
import { useStores } from '../../../contexts/StoresContext';
import { getEditablePages, isUnfinishedDocument } from '../../../utils/document/documentRecord';

/** Offers the newest unfinished document, if there is one. Taking a photo starts a new one instead. */
export function ResumeOffer({ onResume }) {
  const { t } = useTranslation();
  const draft = useStore(useStores().scans, (state) => state.scans.find(isUnfinishedDocument));
  const [isDismissed, setIsDismissed] = useState(false);

  if (!draft || isDismissed) {
    return null;
  }
  return (
    <Notice
      tone="accent"
      icon="document-text-outline"
      title={t('document.resume.title')}
      message={t('document.resume.message', {
        title: draft.title,
        count: getEditablePages(draft).length,
      })}
      actions={[
        { label: t('document.resume.confirm'), onPress: () => onResume(draft.id) },
        { label: t('document.resume.dismiss'), onPress: () => setIsDismissed(true) },
      ]}
    />
  );
}
