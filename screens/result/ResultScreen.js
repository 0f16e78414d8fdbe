import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { MissingScanScreen } from '../../components/MissingScanScreen';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScanStatus } from '../../constants/scans';
import { useStores } from '../../contexts/StoresContext';
import { useScan } from '../../hooks/useScan';
import { hasScanContent } from '../../utils/results/describeScan';
import { AnalysisIssueNotice, AnalysisIssueState } from './AnalysisIssue';
import { AnalyzingState } from './AnalyzingState';
import { LowConfidenceNotice } from './LowConfidenceNotice';
import { ResultHeader } from './ResultHeader';
import { RESULT_LAYOUTS } from './resultLayouts';
import { useUpgradeAtLimit } from './useUpgradeAtLimit';

function ScanResult({ scan, onDelete }) {
  const { t } = useTranslation();
  const { analysis } = useStores();
  const hasRequest = useStore(analysis, (state) => state.activeScanIds.includes(scan.id));
  const isAnalyzing = scan.status === ScanStatus.ANALYZING || (hasRequest && !scan.result);
  const Layout = RESULT_LAYOUTS[scan.mode];
  useUpgradeAtLimit(scan.id);

  if (isAnalyzing) {
    return (
      <Screen
        key="analyzing"
        header={<ScreenHeader title={t(`modes.${scan.mode}.name`)} backStyle="dismiss" />}
        footer={
          <Button
            label={t('common.cancel')}
            variant="outline"
            onPress={() => analysis.cancelAnalysis(scan.id)}
          />
        }
      >
        <AnalyzingState scan={scan} />
      </Screen>
    );
  }

  return (
    <Screen header={<ResultHeader scan={scan} onDelete={onDelete} />}>
      {hasScanContent(scan) ? (
        <>
          {scan.errorCode && <AnalysisIssueNotice scan={scan} />}
          <LowConfidenceNotice scan={scan} />
          <Layout scan={scan} />
        </>
      ) : (
        <AnalysisIssueState scan={scan} />
      )}
    </Screen>
  );
}

export function ResultScreen() {
  const { scanId } = useLocalSearchParams();
  const scan = useScan(scanId);
  const [isLeaving, setIsLeaving] = useState(false);

  if (scan) {
    return <ScanResult key={scan.id} scan={scan} onDelete={() => setIsLeaving(true)} />;
  }
  // A scan deleted here is not "missing" while its screen slides away.
  return isLeaving ? <Screen /> : <MissingScanScreen />;
}
