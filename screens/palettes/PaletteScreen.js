import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Spinner } from '../../components/Spinner';
import { StateMessage } from '../../components/StateMessage';
import { SPACING } from '../../constants/tokens';
import { useStores } from '../../contexts/StoresContext';
import { useGoBack } from '../../hooks/useGoBack';
import { PaletteColorRow } from './PaletteColorRow';
import { PaletteHeader } from './PaletteHeader';
import { PaletteOverview } from './PaletteOverview';
import { PickColorButton } from './PickColorButton';

function MissingPalette() {
  const { t } = useTranslation();
  const isLoaded = useStore(useStores().palettes, (state) => state.isLoaded);
  const goBack = useGoBack();
  return (
    <Screen header={<ScreenHeader />}>
      {isLoaded ? (
        <StateMessage
          icon="search-outline"
          tone="neutral"
          title={t('color.palettes.missingTitle')}
          message={t('color.palettes.missingMessage')}
        >
          <Button label={t('common.goBack')} onPress={goBack} />
        </StateMessage>
      ) : (
        <Spinner size="large" style={styles.spinner} />
      )}
    </Screen>
  );
}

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
  const { paletteId } = useLocalSearchParams();
  const { palettes } = useStores();
  const palette = useStore(palettes, () => palettes.getPalette(paletteId));
  const [isLeaving, setIsLeaving] = useState(false);

  if (palette) {
    return <PaletteDetails palette={palette} onDelete={() => setIsLeaving(true)} />;
  }
  // A palette deleted here is not "missing" while its screen slides away.
  return isLeaving ? <Screen /> : <MissingPalette />;
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs },
  spinner: { flex: 1 },
});
