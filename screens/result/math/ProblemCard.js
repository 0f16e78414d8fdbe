import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Caption } from '../../../components/Caption';
import { Card } from '../../../components/Card';
import { TextButton } from '../../../components/TextButton';
import { RADII, SPACING } from '../../../constants/tokens';
import { useTheme } from '../../../contexts/ThemeContext';
import { Formula } from './Formula';

const PROBLEM_FONT_SIZE = 26;
const ANSWER_FONT_SIZE = 23;

export function ProblemCard({ problem, answer, verification, onEdit }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.header}>
          <Caption text={t('math.problem')} />
          <TextButton
            label={t('common.edit')}
            aria-label={t('math.editProblem')}
            onPress={onEdit}
            style={styles.editButton}
          />
        </View>
        <Formula formula={problem} fontSize={PROBLEM_FONT_SIZE} />
      </View>
      <View style={[styles.answer, { backgroundColor: colors.control }]}>
        <View style={styles.header}>
          <Caption text={t('math.answer')} />
          {verification === 'checked' && (
            <Badge tone="success" icon="shield-checkmark" label={t('math.checked')} />
          )}
          {verification === 'failed' && (
            <Badge tone="error" icon="alert-circle" label={t('math.failed')} />
          )}
        </View>
        <Formula formula={answer} fontSize={ANSWER_FONT_SIZE} />
      </View>
      {verification === 'checked' && <Caption text={t('math.checkedMessage')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  editButton: { alignItems: 'flex-end', paddingHorizontal: 0 },
  answer: { gap: SPACING.xs, padding: 14, borderRadius: RADII.button },
});
