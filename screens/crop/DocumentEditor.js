import { useState } from 'react';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { findInvalidPageIndex, getEditablePages } from '../../utils/document/documentRecord';
import { PageEditor } from './PageEditor';
import { PageOrder } from './PageOrder';
import { SaveFooter } from './SaveFooter';
import { useConfirmLeaveDocument } from './useConfirmLeaveDocument';
import { useDocumentSave } from './useDocumentSave';

export function DocumentEditor({ scan }) {
  const [isReordering, setIsReordering] = useState(false);
  const { progress, saveDocument, cancelSave } = useDocumentSave(scan.id);
  const confirmLeave = useConfirmLeaveDocument();
  const pages = getEditablePages(scan);

  // Going back ends the innermost activity first.
  useLeaveGuard(() => {
    if (progress) {
      cancelSave();
      return false;
    }
    if (isReordering) {
      setIsReordering(false);
      return false;
    }
    return confirmLeave(scan.id);
  });

  if (isReordering) {
    return <PageOrder scanId={scan.id} pages={pages} onDone={() => setIsReordering(false)} />;
  }
  return (
    <PageEditor
      scanId={scan.id}
      pages={pages}
      isSaving={progress !== null}
      onReorder={() => setIsReordering(true)}
      footer={
        <SaveFooter
          progress={progress}
          canSave={findInvalidPageIndex(pages) < 0}
          onSave={saveDocument}
          onCancel={cancelSave}
        />
      }
    />
  );
}
