import { useIsFocused, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { countDueCards } from '../../utils/flashcards/schedule';

const MAX_DECK_COUNT = 3;

export function DueFlashcards() {
  const { t } = useTranslation();
  const router = useRouter();
  const { clock } = useServices();
  const studyScans = useStore(
    useStores().scans,
    useShallow((state) => state.scans.filter((scan) => scan.flashcards)),
  );
  // Cards come due with time, so each return to Home renders again.
  useIsFocused();

  const now = clock.now();
  const dueDecks = studyScans
    .map((scan) => ({ scan, dueCount: countDueCards(scan, now) }))
    .filter(({ dueCount }) => dueCount > 0);
  if (dueDecks.length === 0) {
    return null;
  }
  return (
    <Section title={t('home.dueFlashcards')}>
      <ListGroup>
        {dueDecks.slice(0, MAX_DECK_COUNT).map(({ scan, dueCount }) => (
          <ListRow
            key={scan.id}
            leading={<IconTile icon="albums-outline" tone="violet" />}
            title={scan.title}
            badge={<Badge tone="accent" label={t('study.dueCount', { count: dueCount })} />}
            onPress={() => router.navigate(`/flashcards/${scan.id}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
