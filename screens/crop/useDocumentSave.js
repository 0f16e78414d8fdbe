import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useRouter } from 'expo-router';
import { useRef, useState } from 'react';
import { useStores } from '../../contexts/StoresContext';
import { ErrorCode } from '../../functions/shared/errorCodes';

export function useDocumentSave(scanId) {
  const router = useRouter();
  const { documents } = useStores();
  const [progress, setProgress] = useState(null);
  const abortControllerRef = useRef(null);

  async function saveDocument() {
    abortControllerRef.current = new AbortController();
    try {
      await documents.saveDocument(scanId, {
        onProgress: setProgress,
        signal: abortControllerRef.current.signal,
      });
      notificationAsync(NotificationFeedbackType.Success);
      // Returns to the Result that opened Crop, or replaces Crop with a new one.
      router.dismissTo(`/result/${scanId}`);
    } catch (error) {
      if (error.code !== ErrorCode.CANCELLED) {
        throw error;
      }
    } finally {
      setProgress(null);
    }
  }

  return { progress, saveDocument, cancelSave: () => abortControllerRef.current.abort() };
}
