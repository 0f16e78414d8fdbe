import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../contexts/ThemeContext';

const BUTTON_WIDTH = 80;

/** The button exists only while the row is moved aside, so that screen readers never meet it covered. */
export function SwipeToDelete({ label, isEnabled, onDelete, children }) {
  const { colors } = useTheme();
  const [isRevealed, setIsRevealed] = useState(false);
  const rowRef = useRef(null);

  return (
    <SwipeRow
      ref={rowRef}
      rightOpenValue={-BUTTON_WIDTH}
      disableRightSwipe
      disableLeftSwipe={!isEnabled}
      closeOnRowPress={false}
      disableHiddenLayoutCalculation
      directionalDistanceChangeThreshold={10}
      useNativeDriver={false}
      swipeGestureBegan={() => setIsRevealed(true)}
      onRowDidClose={() => setIsRevealed(false)}
    >
      <View style={[styles.back, isRevealed && { backgroundColor: colors.destructive }]}>
        {isRevealed && (
          <Touchable aria-label={label} onPress={onDelete} style={styles.button}>
            <Icon name="trash-outline" size={22} color="onFill" />
          </Touchable>
        )}
      </View>
      <View style={{ backgroundColor: colors.card }}>
        {children}
        {isRevealed && (
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => rowRef.current.closeRow()}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  back: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  button: { width: BUTTON_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
