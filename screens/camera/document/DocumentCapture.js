import { useLocalSearchParams } from 'expo-router';
import { PageCapture } from './PageCapture';
import { PageRetake } from './PageRetake';

/**
 * Crop passes `scanId` to add pages to its document, and `retakePageId` too to replace one.
 * `draftId` continues a capture that Crop did not open.
 */
export function DocumentCapture() {
  const { scanId, retakePageId, draftId } = useLocalSearchParams();
  return retakePageId ? (
    <PageRetake scanId={scanId} pageId={retakePageId} />
  ) : (
    <PageCapture editedScanId={scanId} draftId={draftId} />
  );
}
