import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { SPACING } from '../../constants/tokens';
import { useStores } from '../../contexts/StoresContext';
import { PaletteColorRow } from './PaletteColorRow';
import { PaletteHeader } from './PaletteHeader';
import { PaletteOverview } from './PaletteOverview';
import { PickColorButton } from './PickColorButton';

function PaletteDetails({ palette, onDelete }) {
  const { t } = useTranslation();

  if (palette.colors.length === 0) {
    return (
      <Screen header={<PaletteHeader palette={palette} title={palette.name} onDelete={onDelete} />}>
        <StateMessage
          icon="color-palette-outline"
          title={t('color.palettes.noColors')}
          message={t('color.palettes.noColorsMessage')}
        >
          <PickColorButton />
        </StateMessage>
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <PaletteHeader palette={palette} title={t('color.palettes.palette')} onDelete={onDelete} />
      }
      footer={<PickColorButton />}
      isScrollable={false}
    >
      <FlatList
        data={palette.colors}
        keyExtractor={({ hex }) => hex}
        renderItem={({ item }) => <PaletteColorRow paletteId={palette.id} color={item} />}
        ListHeaderComponent={<PaletteOverview palette={palette} />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

export function PaletteScreen() {
  const { t } = useTranslation();
  const { paletteId } = useLocalSearchParams();
  const { palettes } = useStores();
  const palette = useStore(palettes, () => palettes.getPalette(paletteId));
  const [isLeaving, setIsLeaving] = useState(false);

  if (palette) {
    return <PaletteDetails palette={palette} onDelete={() => setIsLeaving(true)} />;
  }
  // A palette deleted here is not "missing" while its screen slides away.
  if (isLeaving) {
    return <Screen />;
  }
  return (
    <MissingRecordScreen
      store={palettes}
      title={t('color.palettes.missingTitle')}
      message={t('color.palettes.missingMessage')}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs },
});
