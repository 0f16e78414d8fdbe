import { useState } from 'react';
import { useConfirmLeaveDocument } from '../../components/useConfirmLeaveDocument';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { getEditablePages } from '../../utils/document/documentRecord';
import { PageEditor } from './PageEditor';
import { PageOrder } from './PageOrder';
import { SaveProgress } from './SaveProgress';
import { useDocumentSave } from './useDocumentSave';
import { usePageSelection } from './usePageSelection';

export function DocumentEditor({ scan }) {
  const [isReordering, setIsReordering] = useState(false);
  const { progress, saveDocument, cancelSave } = useDocumentSave(scan.id);
  const confirmLeave = useConfirmLeaveDocument();
  const pages = getEditablePages(scan);
  const { pageIndex, selectIndex, followPage } = usePageSelection(pages);

  function startReordering() {
    followPage();
    setIsReordering(true);
  }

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
      pageIndex={pageIndex}
      onSelectIndex={selectIndex}
      onReorder={startReordering}
      onSave={saveDocument}
    />
  );
}
