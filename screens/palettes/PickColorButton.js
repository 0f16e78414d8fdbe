import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

export function PickColorButton({ variant }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Button
      icon="eyedrop-outline"
      label={t('color.palettes.pickColor')}
      variant={variant}
      onPress={() => router.navigate('/camera?mode=color')}
    />
  );
}
