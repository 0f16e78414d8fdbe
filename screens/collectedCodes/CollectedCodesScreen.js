import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { ScreenSpinner } from '../../components/Spinner';
import { StateMessage } from '../../components/StateMessage';
import { SPACING } from '../../constants/tokens';
import { useStores } from '../../contexts/StoresContext';
import { useCollectedScans } from '../../hooks/useCollectedScans';
import { useDialogs } from '../../hooks/useDialogs';
import { useShare } from '../../hooks/useShare';
import { createCollectionCsv } from '../../utils/barcode/createCollectionCsv';
import { CollectedCodeRow } from './CollectedCodeRow';

function EmptyCollection() {
  const { t } = useTranslation();
  const router = useRouter();
  const { settings } = useStores();

  async function startScanning() {
    await settings.updateSettings({ isContinuousScan: true });
    router.dismissTo('/camera?mode=barcode');
  }

  return (
    <StateMessage
      icon="barcode-outline"
      title={t('barcode.collection.emptyTitle')}
      message={t('barcode.collection.emptyMessage')}
    >
      <Button label={t('barcode.collection.emptyAction')} onPress={startScanning} />
    </StateMessage>
  );
}

export function CollectedCodesScreen() {
  const { t } = useTranslation();
  const { barcodeCollection, scans } = useStores();
  const isLoaded = useStore(scans, (state) => state.isLoaded);
  const { collectedScans, summary } = useCollectedScans();
  const { confirmAction } = useDialogs();
  const { shareFile } = useShare();
  const header = <ScreenHeader title={t('barcode.collection.title')} />;

  function exportCsv() {
    return shareFile({
      title: t('barcode.collection.fileName'),
      extension: 'csv',
      mimeType: 'text/csv',
      bytes: new TextEncoder().encode(createCollectionCsv(collectedScans, t)),
    });
  }

  async function startNewList() {
    const isConfirmed = await confirmAction({
      title: t('barcode.collection.clearTitle'),
      message: t('barcode.collection.clearMessage'),
      confirmLabel: t('barcode.collection.clearConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await barcodeCollection.clearCollection();
    }
  }

  if (!isLoaded || collectedScans.length === 0) {
    return <Screen header={header}>{isLoaded ? <EmptyCollection /> : <ScreenSpinner />}</Screen>;
  }
  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        <>
          <Button icon="share-outline" label={t('barcode.collection.export')} onPress={exportCsv} />
          <Button variant="plain" label={t('barcode.collection.clear')} onPress={startNewList} />
        </>
      }
    >
      <FlatList
        data={collectedScans}
        renderItem={({ item }) => <CollectedCodeRow scan={item} />}
        ListHeaderComponent={<Section title={summary} />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.screen },
});
