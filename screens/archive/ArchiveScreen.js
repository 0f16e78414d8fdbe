import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useArchiveActions } from './useArchiveActions';

function OperationCard({ direction, icon, variant, onPress }) {
  const { t } = useTranslation();
  return (
    <Card>
      <IconTile icon={icon} />
      <AppText role="heading" variant="header">
        {t(`archive.${direction}.title`)}
      </AppText>
      <AppText color="secondaryText">{t(`archive.${direction}.message`)}</AppText>
      <Button label={t(`archive.${direction}.action`)} variant={variant} onPress={onPress} />
    </Card>
  );
}

export function ArchiveScreen() {
  const { t } = useTranslation();
  const { outcome, exportLibrary, importLibrary } = useArchiveActions();
  return (
    <Screen
      header={<ScreenHeader title={t('archive.title')} />}
      footer={outcome && <Notice {...outcome} />}
    >
      <OperationCard
        direction="export"
        icon="share-outline"
        variant="primary"
        onPress={exportLibrary}
      />
      <OperationCard
        direction="import"
        icon="download-outline"
        variant="secondary"
        onPress={importLibrary}
      />
    </Screen>
  );
}
