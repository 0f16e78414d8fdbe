import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListRow } from '../../components/ListRow';
import { useStores } from '../../contexts/StoresContext';
import { useDialogs } from '../../hooks/useDialogs';

/** Shows the setting `name` and offers its `values`, whose labels are `account.<name>.<value>`. */
export function SettingRow({ icon, name, values }) {
  const { t } = useTranslation();
  const { settings } = useStores();
  const { chooseOption } = useDialogs();
  const currentValue = useStore(settings, (state) => state[name]);
  const title = t(`account.${name}.title`);
  const getLabel = (value) => t(`account.${name}.${value}`);

  async function chooseValue() {
    const options = values.map((value) => ({
      value,
      label: getLabel(value),
      isSelected: value === currentValue,
    }));
    const option = await chooseOption({ title, options });
    if (option) {
      await settings.updateSettings({ [name]: option.value });
    }
  }

  return <ListRow icon={icon} title={title} value={getLabel(currentValue)} onPress={chooseValue} />;
}
