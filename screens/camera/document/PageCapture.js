import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { useConfirmLeaveDocument } from '../../../components/useConfirmLeaveDocument';
import { SPACING } from '../../../constants/tokens';
import { MAX_DOCUMENT_PAGE_COUNT } from '../../../functions/shared/limits';
import { useGoBack } from '../../../hooks/useGoBack';
import { useIsLargeType } from '../../../hooks/useIsLargeType';
import { getEditablePages } from '../../../utils/document/documentRecord';
import { CameraButton } from '../CameraButton';
import { CaptureControls } from '../CaptureControls';
import { FramingGuide } from '../FramingGuide';
import { LastPageThumbnail } from './LastPageThumbnail';
import { ResumeOffer } from './ResumeOffer';
import { usePageCapture } from './usePageCapture';

const LIMIT = { maxPageCount: MAX_DOCUMENT_PAGE_COUNT };

/** Captures pages. With `editedScanId`, Crop opened the camera and gets the pages back. */
export function PageCapture({ editedScanId, draftId }) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const confirmLeaveDocument = useConfirmLeaveDocument();
  const { scan, progress, addPages, resumeDraft, cancelImport } = usePageCapture(
    editedScanId ?? draftId,
  );
  const isLargeType = useIsLargeType();
  const [isBusy, setIsBusy] = useState(false);
  const pages = getEditablePages(scan);
  const isFull = pages.length >= MAX_DOCUMENT_PAGE_COUNT;
  const isFromCrop = Boolean(scan) && scan.id === editedScanId;

  function getHint() {
    if (progress) {
      return t('document.addingPage', progress);
    }
    if (isFull) {
      return t('document.pageLimitHint', LIMIT);
    }
    if (!scan) {
      return t('document.captureHint');
    }
    // Under large type the button is an icon, so the hint cannot name it.
    if (isLargeType) {
      return t('document.anotherPageHint');
    }
    return isFromCrop ? t('document.addPageHint') : t('document.nextPageHint');
  }

  function getAction() {
    if (progress) {
      return {
        text: t('common.cancel'),
        largeTypeContent: { icon: 'close' },
        label: t('common.cancel'),
        onPress: cancelImport,
      };
    }
    if (!scan) {
      return null;
    }
    const counts = {
      action: isFromCrop ? t('common.done') : t('document.next'),
      count: pages.length,
    };
    return {
      isActive: true,
      disabled: isBusy,
      text: t('document.shortPageCount', counts),
      largeTypeContent: {
        icon: isFromCrop ? 'checkmark' : 'arrow-forward',
        text: String(pages.length),
      },
      label: t('document.withPageCount', counts),
      onPress: isFromCrop ? goBack : () => router.replace(`/crop/${scan.id}`),
    };
  }

  function confirmLeave() {
    cancelImport();
    return confirmLeaveDocument(scan.id);
  }

  const action = getAction();
  const resumeOffer = !action && <ResumeOffer onResume={resumeDraft} />;

  return (
    <CaptureControls
      hint={getHint()}
      hintLeading={scan && !isLargeType && <LastPageThumbnail pages={pages} />}
      onPhoto={addPages}
      onImport={addPages}
      onBusyChange={setIsBusy}
      importLimit={MAX_DOCUMENT_PAGE_COUNT - pages.length}
      importTarget={isFromCrop ? { scanId: scan.id } : { draftId: scan?.id }}
      limitMessage={isFull && t('document.pageLimit', LIMIT)}
      confirmLeave={scan && !isFromCrop ? confirmLeave : undefined}
      isModeLocked={isFromCrop}
      trailing={action && <CameraButton {...action} />}
      fallbackActions={
        action ? (
          <Button
            variant="outline"
            label={action.label}
            disabled={action.disabled}
            onPress={action.onPress}
          />
        ) : (
          resumeOffer
        )
      }
      guide={
        <>
          <FramingGuide />
          {resumeOffer && <ScrollView style={styles.resumeOffer}>{resumeOffer}</ScrollView>}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  resumeOffer: { flexGrow: 0, margin: SPACING.screen, marginTop: SPACING.sm },
});
