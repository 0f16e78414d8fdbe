import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Caption } from '../../../components/Caption';
import { ListSection } from '../../../components/ListSection';
import { useStores } from '../../../contexts/StoresContext';
import { formatDuration, toggleIngredient } from '../../../utils/results/food';
import { ConfidenceBadge } from '../ai/ConfidenceBadge';
import { ResultHeading } from '../ai/ResultHeading';
import { StepRow } from '../ai/StepRow';
import { ResultPhoto } from '../ResultPhoto';
import { IngredientRow } from './IngredientRow';

export function FoodResult({ scan }) {
  const { t } = useTranslation();
  const { scans } = useStores();
  const { confidence, summary, payload, checkedIngredientIndexes = [] } = scan.result;
  const { totalMinutes, servings, ingredients, steps } = payload;
  const checkedCountText = t('food.checkedCount', {
    checkedCount: checkedIngredientIndexes.length,
    totalCount: ingredients.length,
  });

  return (
    <>
      <ResultPhoto scan={scan} />
      <ResultHeading scan={scan} summary={summary}>
        <ConfidenceBadge confidence={confidence} />
        {totalMinutes > 0 && <Badge icon="time-outline" label={formatDuration(totalMinutes, t)} />}
        {servings > 0 && (
          <Badge icon="people-outline" label={t('food.servings', { count: servings })} />
        )}
      </ResultHeading>
      <ListSection title={t('food.ingredients')} accessory={<Caption text={checkedCountText} />}>
        {ingredients.map((ingredient, index) => (
          <IngredientRow
            key={index}
            ingredient={ingredient}
            isChecked={checkedIngredientIndexes.includes(index)}
            onToggle={() =>
              scans.updateScan(scan.id, (current) => toggleIngredient(current, index))
            }
          />
        ))}
      </ListSection>
      <ListSection title={t('food.recipe')} footnote={t('food.allergyNote')}>
        {steps.map((step, index) => (
          <StepRow key={index} stepNumber={index + 1} text={step} />
        ))}
      </ListSection>
    </>
  );
}
