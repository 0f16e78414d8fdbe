import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useStores } from '../../../contexts/StoresContext';
import { ErrorCode } from '../../../functions/shared/errorCodes';
import { validateTranslation } from '../../../functions/shared/validateTranslation';
import { useAccount } from '../../../hooks/useAccount';
import { getErrorCode } from '../../../utils/AppError';

/**
 * Translates the editor's text. `errorCode` is the reason of the last refusal or failure, and lasts
 * until the text or `targetLang` changes. `isTranslating` survives leaving the screen.
 */
export function useTranslationRequest(scan, editor, targetLang) {
  const { analysis } = useStores();
  const { isPremium } = useAccount();
  const router = useRouter();
  const [failure, setFailure] = useState(null);
  const { text } = editor;
  const mutationKey = ['translate', scan.id];
  const isTranslating = useIsMutating({ mutationKey }) > 0;

  function handleError(errorCode) {
    if (errorCode !== ErrorCode.CANCELLED) {
      setFailure({ errorCode, text, targetLang });
    }
    if (errorCode === ErrorCode.QUOTA_EXCEEDED && !isPremium) {
      router.navigate('/upgrade?reason=limit');
    }
  }

  const { mutate } = useMutation({
    mutationKey,
    networkMode: 'always',
    mutationFn: () => analysis.translateScan(scan.id, targetLang),
  });

  async function translateText() {
    setFailure(null);
    const refusalCode = validateTranslation({
      text,
      sourceLang: scan.result.sourceLang,
      targetLang,
    });
    if (refusalCode) {
      handleError(refusalCode);
    } else if (await editor.saveText()) {
      mutate(undefined, { onError: (error) => handleError(getErrorCode(error)) });
    }
  }

  const isFailureCurrent = failure?.text === text && failure.targetLang === targetLang;
  return {
    isTranslating,
    errorCode: isFailureCurrent ? failure.errorCode : null,
    translateText,
    cancelTranslation: () => analysis.cancelAnalysis(scan.id),
  };
}
