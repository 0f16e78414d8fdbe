import { AppText } from '../../components/AppText';

export function FakeAdBanner() {
  return (
    <AppText variant="caption" color="secondaryText" numberOfLines={2}>
      Sample banner
    </AppText>
  );
}
