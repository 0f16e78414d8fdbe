import { useRouter } from 'expo-router';
import { useStore } from 'zustand';
import { UnfinishedDocumentNotice } from '../../components/UnfinishedDocumentNotice';
import { useStores } from '../../contexts/StoresContext';
import { isUnfinishedDocument } from '../../utils/document/documentRecord';
import { getScanHref } from '../../utils/scans/getScanHref';

/** Offers to resume the latest scan if it is an unfinished document. */
export function ResumeNotice() {
  const router = useRouter();
  const latestScan = useStore(useStores().scans, (state) => state.scans[0]);
  if (!latestScan || !isUnfinishedDocument(latestScan)) {
    return null;
  }
  return (
    <UnfinishedDocumentNotice
      draft={latestScan}
      onResume={() => router.navigate(getScanHref(latestScan))}
    />
  );
}
