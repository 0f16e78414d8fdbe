import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenSpinner } from '../../components/Spinner';
import { StateMessage } from '../../components/StateMessage';
import { SPACING } from '../../constants/tokens';
import { useStores } from '../../contexts/StoresContext';
import { usePaletteNamePrompt } from '../../hooks/usePaletteNamePrompt';
import { PaletteCard } from './PaletteCard';
import { PickColorButton } from './PickColorButton';

export function PalettesScreen() {
  const { t } = useTranslation();
  const paletteStore = useStores().palettes;
  const { palettes, isLoaded } = useStore(paletteStore);
  const { promptNewName } = usePaletteNamePrompt();

  async function createPalette() {
    const name = await promptNewName();
    if (name) {
      await paletteStore.createPalette(name);
    }
  }

  const header = <ScreenHeader title={t('color.palettes.title')} />;
  const createButton = (
    <Button icon="add" label={t('color.palettes.create')} onPress={createPalette} />
  );

  if (!isLoaded) {
    return (
      <Screen header={header}>
        <ScreenSpinner />
      </Screen>
    );
  }
  if (palettes.length === 0) {
    return (
      <Screen header={header}>
        <StateMessage
          icon="color-palette-outline"
          title={t('color.palettes.emptyTitle')}
          message={t('color.palettes.emptyMessage')}
        >
          {createButton}
          <PickColorButton variant="outline" />
        </StateMessage>
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={createButton} isScrollable={false}>
      <FlatList
        data={palettes}
        renderItem={({ item }) => <PaletteCard palette={item} />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs },
});
