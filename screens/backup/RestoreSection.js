import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useStores } from '../../contexts/StoresContext';
import { CountProgress } from './CountProgress';
import { RestoreOutcome } from './RestoreOutcome';

function RestoreProgress({ doneCount, totalCount, onCancel }) {
  const { t } = useTranslation();
  return (
    <Card>
      <CountProgress
        textKey={totalCount > 0 ? 'backup.restore.progress' : 'backup.restore.listing'}
        doneCount={doneCount}
        totalCount={totalCount}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </Card>
  );
}

export function RestoreSection() {
  const { t } = useTranslation();
  const { backup } = useStores();
  const restore = useStore(backup, (state) => state.restore);
  const isRunning = restore?.status === 'running';

  // Progress and outcome take the row's place, where the user is already looking.
  return (
    <Section title={t('backup.restore.section')}>
      {!restore && (
        <ListGroup>
          <ListRow
            icon="cloud-download-outline"
            title={t('backup.restore.title')}
            subtitle={t('backup.restore.subtitle')}
            onPress={backup.restoreBackup}
          />
        </ListGroup>
      )}
      {isRunning && <RestoreProgress {...restore} onCancel={backup.cancelRestore} />}
      {restore && !isRunning && <RestoreOutcome restore={restore} />}
    </Section>
  );
}
