import { useTranslation } from 'react-i18next';
import { MAX_PALETTE_NAME_CHARACTERS } from '../functions/shared/limits';
import { useDialogs } from './useDialogs';

/** Each function resolves to the typed name, or undefined. */
export function usePaletteNamePrompt() {
  const { t } = useTranslation();
  const { promptText } = useDialogs();
  const field = { label: t('color.palettes.nameLabel'), maxLength: MAX_PALETTE_NAME_CHARACTERS };

  function promptNewName() {
    return promptText({
      ...field,
      title: t('color.palettes.create'),
      confirmLabel: t('color.palettes.createConfirm'),
    });
  }

  function promptRename(palette) {
    return promptText({ ...field, title: t('color.palettes.rename'), initialValue: palette.name });
  }

  return { promptNewName, promptRename };
}
