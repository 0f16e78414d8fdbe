import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StateMessage } from '../../components/StateMessage';
import { useServices } from '../../contexts/ServicesContext';
import { useCamera } from './CameraContext';

/** Stands in for the viewfinder before permission is given, after a refusal, and on an error. */
export function CameraUnavailable({ isImporting, onImport, children }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { mode, permission, requestPermission, restartCamera } = useCamera();
  const reason = permission === 'granted' ? 'error' : permission;
  const actions = {
    undetermined: requestPermission,
    denied: links.openSettings,
    error: restartCamera,
  };

  return (
    <Screen header={<ScreenHeader title={t(`modes.${mode}.name`)} backStyle="close" />}>
      <StateMessage
        icon="camera-outline"
        tone={reason === 'error' ? 'error' : 'accent'}
        title={t(`camera.${reason}.title`)}
        message={t(`camera.${reason}.message`)}
      >
        <Button label={t(`camera.${reason}.action`)} onPress={actions[reason]} />
        <Button
          label={t('camera.choosePhoto')}
          variant="secondary"
          isBusy={isImporting}
          onPress={onImport}
        />
        {children}
      </StateMessage>
    </Screen>
  );
}
