import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { SIZES, SPACING } from '../../../constants/tokens';
import { FONTS } from '../../../constants/typography';
import { formatIngredient } from '../../../utils/results/food';

export function IngredientRow({ ingredient, isChecked, onToggle }) {
  const textColor = isChecked ? 'secondaryText' : 'text';
  return (
    <Touchable
      role="checkbox"
      aria-label={formatIngredient(ingredient)}
      aria-checked={isChecked}
      onPress={onToggle}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isChecked ? 'accent' : 'secondaryText'}
      />
      <AppText color={textColor} style={[styles.name, isChecked && styles.checkedName]}>
        {Boolean(ingredient.amount) && (
          <AppText color={textColor} style={styles.amount}>{`${ingredient.amount} `}</AppText>
        )}
        {ingredient.name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.sm,
  },
  name: { flex: 1 },
  checkedName: { textDecorationLine: 'line-through' },
  amount: { fontFamily: FONTS.semibold },
});
