import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useStores } from '../../contexts/StoresContext';
import { useGoBack } from '../../hooks/useGoBack';
import { usePaletteNamePrompt } from '../../hooks/usePaletteNamePrompt';
import { useToast } from '../../hooks/useToast';

export function PaletteHeader({ palette, title, onDelete }) {
  const { t } = useTranslation();
  const { palettes } = useStores();
  const { promptRename } = usePaletteNamePrompt();
  const { showUndoToast } = useToast();
  const goBack = useGoBack();

  async function renamePalette() {
    const name = await promptRename(palette);
    if (name) {
      await palettes.updatePalette(palette.id, () => ({ name }));
    }
  }

  async function deletePalette() {
    onDelete();
    const { undo } = await palettes.deletePalette(palette.id);
    showUndoToast(t('color.palettes.deleted'), undo);
    goBack();
  }

  return (
    <ScreenHeader title={title}>
      <IconButton
        icon="create-outline"
        size={22}
        label={t('color.palettes.rename')}
        onPress={renamePalette}
      />
      <IconButton
        icon="trash-outline"
        size={22}
        label={t('color.palettes.delete')}
        onPress={deletePalette}
      />
    </ScreenHeader>
  );
}
