import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useResumeImageImport } from './useResumeImageImport';

export function TabsLayout() {
  const { t } = useTranslation();
  const { TabLayout } = useServices();
  const { colors } = useTheme();
  useResumeImageImport();
  const tabs = [
    { name: 'index', title: t('common.tabs.home'), icon: 'grid', sfSymbol: 'square.grid.2x2' },
    { name: 'history', title: t('common.tabs.history'), icon: 'time', sfSymbol: 'clock' },
    {
      name: 'account',
      title: t('common.tabs.account'),
      icon: 'person-circle',
      sfSymbol: 'person.crop.circle',
    },
  ];
  return <TabLayout tabs={tabs} colors={colors} />;
}
