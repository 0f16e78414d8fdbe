import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/TabHeader';
import { TextButton } from '../../components/TextButton';

export function BrowsingHeader({ hasScans, onStartSelection }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <TabHeader title={t('common.tabs.history')}>
      {hasScans && (
        <IconButton
          icon="checkmark-circle-outline"
          label={t('history.select')}
          onPress={onStartSelection}
        />
      )}
      <IconButton
        icon="color-palette-outline"
        label={t('history.palettes')}
        onPress={() => router.navigate('/palettes')}
      />
    </TabHeader>
  );
}

export function SelectionHeader({ selectedCount, onSelectAll, onDone }) {
  const { t } = useTranslation();
  return (
    <TabHeader title={t('history.selectedCount', { count: selectedCount })} variant="subtitle">
      <TextButton label={t('history.selectAll')} onPress={onSelectAll} />
      <IconButton icon="close" label={t('common.done')} onPress={onDone} />
    </TabHeader>
  );
}
