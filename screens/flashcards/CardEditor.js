import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Dialog } from '../../components/overlays/Dialog';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';

const MAX_CARD_SIDE_CHARACTERS = 2000;

function getSideError(text, emptyMessage, t) {
  if (text.trim() === '') {
    return emptyMessage;
  }
  return text.length > MAX_CARD_SIDE_CHARACTERS
    ? t('common.tooLong', { maxLength: MAX_CARD_SIDE_CHARACTERS })
    : null;
}

/** Stays open, with what was typed, when `onSave` or `onDelete` rejects. */
export function CardEditor({ card, onSave, onDelete, onClose }) {
  const { t } = useTranslation();
  const [question, setQuestion] = useState(card.question);
  const [answer, setAnswer] = useState(card.answer);
  const questionError = getSideError(question, t('study.questionEmpty'), t);
  const answerError = getSideError(answer, t('study.answerEmpty'), t);
  const isChanged = question !== card.question || answer !== card.answer;

  async function saveCard() {
    await onSave({ question: question.trim(), answer: answer.trim() });
    onClose();
  }

  async function deleteCard() {
    await onDelete();
    onClose();
  }

  const actions = [
    { label: t('common.cancel'), onPress: onClose },
    {
      label: t('common.save'),
      variant: 'primary',
      disabled: Boolean(questionError || answerError),
      onPress: saveCard,
    },
  ];

  return (
    <Dialog
      title={t('study.editCard')}
      actions={actions}
      onDismiss={isChanged ? undefined : onClose}
    >
      <TextField
        label={t('study.question')}
        multiline
        value={question}
        error={questionError}
        onChangeText={setQuestion}
        style={styles.input}
      />
      <TextField
        label={t('study.answer')}
        multiline
        value={answer}
        error={answerError}
        onChangeText={setAnswer}
        style={styles.input}
      />
      <TextButton
        label={t('study.deleteCard')}
        color="errorText"
        onPress={deleteCard}
        style={styles.deleteButton}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 88, maxHeight: 160 },
  deleteButton: { alignSelf: 'flex-start', marginVertical: -8 },
});
