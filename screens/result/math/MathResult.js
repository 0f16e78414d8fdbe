import { useTranslation } from 'react-i18next';
import { Caption } from '../../../components/Caption';
import { ListSection } from '../../../components/ListSection';
import { Notice } from '../../../components/Notice';
import { useStores } from '../../../contexts/StoresContext';
import { MAX_PROBLEM_CHARACTERS } from '../../../functions/shared/limits';
import { useDialogs } from '../../../hooks/useDialogs';
import { ResultHeading } from '../ai/ResultHeading';
import { SourcePhotos } from '../ai/SourcePhotos';
import { StepRow } from '../ai/StepRow';
import { TextRow } from '../ai/TextRow';
import { Formula } from './Formula';
import { ProblemCard } from './ProblemCard';

const STEP_FONT_SIZE = 19;
const PROBLEM_FIELD_PROPS = {
  variant: 'mono',
  multiline: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  selectTextOnFocus: false,
  enterKeyHint: 'enter',
  style: { minHeight: 112, maxHeight: 180 },
};

export function MathResult({ scan }) {
  const { t } = useTranslation();
  const { analysis } = useStores();
  const { promptText } = useDialogs();
  const { problemText, problem, answer, verification, concept, steps } = scan.result.payload;

  async function correctProblem() {
    const correctedText = await promptText({
      title: t('math.editProblem'),
      message: t('math.problemHint'),
      label: t('math.problem'),
      // A correction whose analysis failed is offered again.
      initialValue: scan.analysisInput?.problemText ?? problemText,
      maxLength: MAX_PROBLEM_CHARACTERS,
      confirmLabel: t('math.solveAgain'),
      fieldProps: PROBLEM_FIELD_PROPS,
    });
    if (correctedText) {
      await analysis.startAnalysis(scan.id, { problemText: correctedText });
    }
  }

  return (
    <>
      {scan.hasCustomTitle && <ResultHeading scan={scan} />}
      <ProblemCard
        problem={problem}
        answer={answer}
        verification={verification}
        onEdit={correctProblem}
      />
      {verification === 'failed' && (
        <Notice
          tone="error"
          icon="alert-circle"
          title={t('math.failedTitle')}
          message={t('math.failedMessage')}
          actions={[{ label: t('math.reviewProblem'), onPress: correctProblem }]}
        />
      )}
      <ListSection title={t('math.concept')}>
        <TextRow text={concept} />
      </ListSection>
      <ListSection title={t('math.steps')} accessory={<Caption text={t('math.stepsSource')} />}>
        {steps.map(({ explanation, formula }, index) => (
          <StepRow key={index} stepNumber={index + 1} text={explanation}>
            {formula && <Formula formula={formula} fontSize={STEP_FONT_SIZE} />}
          </StepRow>
        ))}
      </ListSection>
      <SourcePhotos paths={scan.imageUris} />
    </>
  );
}
