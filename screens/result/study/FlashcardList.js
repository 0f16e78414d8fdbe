import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { TextButton } from '../../../components/TextButton';
import { useShare } from '../../../hooks/useShare';
import { createAnkiText } from '../../../utils/flashcards/createAnkiText';
import { useEditCard } from '../../flashcards/useEditCard';

export function FlashcardList({ scan }) {
  const { t } = useTranslation();
  const { shareFile } = useShare();
  const editCard = useEditCard(scan.id);

  function exportDeck() {
    const bytes = new TextEncoder().encode(createAnkiText(scan.title, scan.flashcards));
    return shareFile({ title: scan.title, extension: 'txt', mimeType: 'text/plain', bytes });
  }

  return (
    <ListSection
      title={t('study.flashcards')}
      accessory={<TextButton label={t('study.exportAnki')} onPress={exportDeck} />}
    >
      {scan.flashcards.map((card) => (
        <ListRow
          key={card.id}
          title={card.question}
          subtitle={card.answer}
          aria-label={t('study.editNamedCard', card)}
          trailingIcon="create-outline"
          onPress={() => editCard(card)}
        />
      ))}
    </ListSection>
  );
}
