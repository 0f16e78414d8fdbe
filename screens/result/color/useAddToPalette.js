import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { PaletteThumbnail } from '../../../components/color/PaletteStrip';
import { IconTile } from '../../../components/IconTile';
import { useStores } from '../../../contexts/StoresContext';
import { useDialogs } from '../../../hooks/useDialogs';
import { usePaletteNamePrompt } from '../../../hooks/usePaletteNamePrompt';
import { useToast } from '../../../hooks/useToast';
import { hasColor } from '../../../stores/palettes/createColorActions';
import { getPaletteSummary } from '../../../utils/color/getPaletteSummary';

/** Returns `addToPalette()`, which asks for an existing or a new palette for the color of `scan`. */
export function useAddToPalette(scan) {
  const { t } = useTranslation();
  const { palettes } = useStores();
  const { chooseOption } = useDialogs();
  const { promptNewName } = usePaletteNamePrompt();
  const { showToast } = useToast();
  const { hex } = scan.result;

  async function addColor(palette) {
    if (hasColor(palette, hex)) {
      showToast(t('color.result.alreadyAdded', { name: palette.name }));
      return;
    }
    await palettes.addColor(palette.id, { scanId: scan.id, hex });
    notificationAsync(NotificationFeedbackType.Success);
    showToast(t('color.result.added', { name: palette.name }));
  }

  async function addToNewPalette() {
    const name = await promptNewName();
    if (name) {
      await addColor(await palettes.createPalette(name));
    }
  }

  function createOption(palette) {
    return {
      label: palette.name,
      subtitle: hasColor(palette, hex) ? t('color.result.hasColor') : getPaletteSummary(palette, t),
      leading: <PaletteThumbnail palette={palette} />,
      run: () => addColor(palette),
    };
  }

  return async function addToPalette() {
    const paletteOptions = palettes.getState().palettes.map(createOption);
    if (paletteOptions.length === 0) {
      await addToNewPalette();
      return;
    }
    const newPaletteOption = {
      label: t('color.palettes.create'),
      leading: <IconTile icon="add" />,
      run: addToNewPalette,
    };
    const option = await chooseOption({
      title: t('color.result.addToPalette'),
      options: [newPaletteOption, ...paletteOptions],
    });
    await option?.run();
  };
}
