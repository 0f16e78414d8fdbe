import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/TabHeader';
import { TextButton } from '../../components/TextButton';
import { useIsLargeType } from '../../hooks/useIsLargeType';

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
  const isLargeType = useIsLargeType();
  return (
    <TabHeader title={t('history.selectedCount', { count: selectedCount })} variant="subtitle">
      {isLargeType ? (
        <IconButton icon="checkmark-done" label={t('history.selectAll')} onPress={onSelectAll} />
      ) : (
        <TextButton label={t('history.selectAll')} onPress={onSelectAll} />
      )}
      <IconButton icon="close" label={t('common.done')} onPress={onDone} />
    </TabHeader>
  );
}
