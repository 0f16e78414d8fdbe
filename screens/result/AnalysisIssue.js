import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { StateMessage } from '../../components/StateMessage';
import { ScanStatus } from '../../constants/scans';
import { useStores } from '../../contexts/StoresContext';
import { useGoBack } from '../../hooks/useGoBack';
import { PendingPhoto } from './PendingPhoto';
import { useAnalysisIssue } from './useAnalysisIssue';

/** For a scan without a result. */
export function AnalysisIssueState({ scan }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { icon, tone, title, message, actions } = useAnalysisIssue(scan);
  const isPhotoShown = tone !== 'error' && scan.imageUris.length > 0;
  const photo = isPhotoShown ? <PendingPhoto scan={scan} icon={icon} tone={tone} /> : null;
  return (
    <StateMessage icon={icon} tone={tone} illustration={photo} title={title} message={message}>
      {actions.map((action, index) => (
        <Button key={action.label} variant={index === 0 ? 'primary' : 'outline'} {...action} />
      ))}
      {actions.length === 0 && <Button label={t('common.done')} onPress={goBack} />}
    </StateMessage>
  );
}

/** Stands above the previous result, which a re-analysis that did not finish has kept. */
export function AnalysisIssueNotice({ scan }) {
  const { t } = useTranslation();
  const { scans } = useStores();
  const { key, icon, tone, title, actions } = useAnalysisIssue(scan);
  const dismissAction = {
    label: t('result.actions.keep'),
    onPress: () => scans.updateScan(scan.id, () => ({ status: ScanStatus.DONE, errorCode: null })),
  };

  return (
    <Notice
      icon={icon}
      tone={tone}
      title={key === 'offline' ? t('common.offline') : title}
      message={t('result.previousResultKept')}
      actions={[...actions.slice(0, 1), dismissAction]}
    />
  );
}
