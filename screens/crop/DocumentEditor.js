import { useState } from 'react';
import { useConfirmLeaveDocument } from '../../components/useConfirmLeaveDocument';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { getEditablePages } from '../../utils/document/documentRecord';
import { PageEditor } from './PageEditor';
import { PageOrder } from './PageOrder';
import { SaveProgress } from './SaveProgress';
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

  if (progress) {
    return <SaveProgress progress={progress} onCancel={cancelSave} />;
  }
  if (isReordering) {
    return <PageOrder scanId={scan.id} pages={pages} onDone={() => setIsReordering(false)} />;
  }
  return (
    <PageEditor
      scanId={scan.id}
      pages={pages}
      onReorder={() => setIsReordering(true)}
      onSave={saveDocument}
    />
  );
}
