import { useRef, useState } from 'react';
import { useStores } from '../../../contexts/StoresContext';
import { replaceText } from '../../../utils/results/ocr';

/**
 * The scan's text, saved on every change. Queued updates all read the newest draft, so fast typing
 * costs fewer writes than keystrokes. A draft that storage refused stays, with `saveError`.
 */
export function useEditableText(scan) {
  const { scans } = useStores();
  const [text, setText] = useState(scan.result.text);
  const [saveError, setSaveError] = useState(null);
  const draftRef = useRef(text);

  /** Resolves to whether the newest draft is saved. */
  async function saveText() {
    try {
      await scans.updateScan(scan.id, (current) =>
        current.result.text === draftRef.current ? null : replaceText(current, draftRef.current),
      );
      setSaveError(null);
      return true;
    } catch (error) {
      setSaveError(error);
      return false;
    }
  }

  function changeText(nextText) {
    draftRef.current = nextText;
    setText(nextText);
    saveText();
  }

  return { text, saveError, changeText, saveText };
}
