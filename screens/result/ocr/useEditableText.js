import { useRef, useState } from 'react';
import { useStores } from '../../../contexts/StoresContext';
import { replaceText } from '../../../utils/results/ocr';

/**
 * The scan's text, saved on every change. Queued updates all read the newest draft, so fast typing
 * costs fewer writes than keystrokes. A draft that storage refused stays, with `saveError`.
 */
export function useEditableText(scan) {
  const { scans } = useStores();
  const [draft, setDraft] = useState(null);
  const [saveError, setSaveError] = useState(null);
  const draftRef = useRef(null);

  /** Resolves to whether the newest draft is saved. */
  async function saveText() {
    try {
      await scans.updateScan(scan.id, (current) => {
        const text = draftRef.current ?? current.result.text;
        return text === current.result.text ? null : replaceText(current, text);
      });
      setSaveError(null);
      return true;
    } catch (error) {
      setSaveError(error);
      return false;
    }
  }

  function changeText(nextText) {
    draftRef.current = nextText;
    setDraft(nextText);
    saveText();
  }

  return { text: draft ?? scan.result.text, saveError, changeText, saveText };
}
