import { useMutation, useMutationState } from '@tanstack/react-query';
import { useNavigation, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../../contexts/StoresContext';
import { ErrorCode } from '../../../functions/shared/errorCodes';
import { validateTranslation } from '../../../functions/shared/validateTranslation';
import { useAccount } from '../../../hooks/useAccount';
import { ERROR_DURATION_MS, useToast } from '../../../hooks/useToast';
import { getErrorCode } from '../../../utils/AppError';
import { getErrorMessage } from '../../../utils/getErrorMessage';

function isReportableError(error) {
  return Boolean(error) && error.code !== ErrorCode.CANCELLED;
}

/**
 * Translates the editor's text. `errorCode` is the reason of the last refusal or failure, and lasts
 * until the text or `targetLang` changes. A request and its failure survive leaving the screen.
 */
export function useTranslationRequest(scan, editor, targetLang) {
  const { t } = useTranslation();
  const { analysis } = useStores();
  const { isPremium } = useAccount();
  const { showToast } = useToast();
  const navigation = useNavigation();
  const router = useRouter();
  const [refusal, setRefusal] = useState(null);
  const { text } = editor;
  const mutationKey = ['translate', scan.id];
  const lastRequest = useMutationState({ filters: { mutationKey } }).at(-1);

  function handleError(error) {
    if (!isReportableError(error)) {
      return;
    }
    if (!navigation.isFocused()) {
      showToast(t('ocr.translationFailed', { reason: getErrorMessage(error, t) }), {
        actionLabel: t('ocr.viewResult'),
        onAction: () => router.navigate(`/result/${scan.id}`),
        durationMs: ERROR_DURATION_MS,
      });
    } else if (error.code === ErrorCode.QUOTA_EXCEEDED && !isPremium) {
      router.navigate('/upgrade?reason=limit');
    }
  }

  // Unlike a callback given to `mutate`, this `onError` also runs after the screen has unmounted.
  const { mutate } = useMutation({
    mutationKey,
    networkMode: 'always',
    mutationFn: (input) => analysis.translateScan(scan.id, input.targetLang),
    onError: handleError,
  });

  async function translateText() {
    const input = { text, targetLang };
    const errorCode = validateTranslation({ ...input, sourceLang: scan.result.sourceLang });
    setRefusal(errorCode ? { ...input, errorCode } : null);
    if (!errorCode && (await editor.saveText())) {
      mutate(input);
    }
  }

  function getCurrentErrorCode() {
    const isCurrentInput = (input) => input?.text === text && input.targetLang === targetLang;
    if (isCurrentInput(refusal)) {
      return refusal.errorCode;
    }
    const hasFailed =
      isCurrentInput(lastRequest?.variables) && isReportableError(lastRequest.error);
    return hasFailed ? getErrorCode(lastRequest.error) : null;
  }

  return {
    isTranslating: lastRequest?.status === 'pending',
    errorCode: getCurrentErrorCode(),
    translateText,
    cancelTranslation: () => analysis.cancelAnalysis(scan.id),
  };
}
