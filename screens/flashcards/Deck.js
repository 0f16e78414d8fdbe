import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';
import { Flashcard } from './Flashcard';

const MAX_EDGE_COUNT = 2;
const EDGE_HEIGHT = 10;
const EDGE_INSET = 14;

/** The first card of `queue` above the edges of those that follow. `gradeCount` resets its side. */
export function Deck({ queue, gradeCount }) {
  const { colors } = useTheme();
  const [card, ...nextCards] = queue;
  const edgeColors = { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <View style={styles.deck}>
      <Flashcard key={`${card.id}:${gradeCount}`} card={card} />
      <View style={styles.edges}>
        {nextCards.slice(0, MAX_EDGE_COUNT).map(({ id }, index) => (
          <View
            key={id}
            style={[styles.edge, edgeColors, { marginHorizontal: RADII.card + index * EDGE_INSET }]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  deck: { flexGrow: 1, marginTop: SPACING.screen },
  edges: { height: MAX_EDGE_COUNT * EDGE_HEIGHT },
  edge: {
    height: EDGE_HEIGHT,
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomLeftRadius: RADII.button,
    borderBottomRightRadius: RADII.button,
  },
});
