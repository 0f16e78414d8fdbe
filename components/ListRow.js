import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../constants/tokens';
import { useIsLargeType } from '../hooks/useIsLargeType';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

const ICON_TILE_SIZE = 32;

/**
 * A row of a ListGroup. With `onPress` it is a button and ends in `trailingIcon`, unless null.
 * `value` and `badge` wrap below a title that needs their width. Large type omits `icon`.
 */
export function ListRow({
  title,
  subtitle,
  value,
  badge,
  icon,
  leading,
  trailing,
  trailingIcon = 'chevron-forward',
  isDestructive,
  onPress,
  ...containerProps
}) {
  const isLargeType = useIsLargeType();
  const content = (
    <>
      {icon && !isLargeType && (
        <IconTile icon={icon} size={ICON_TILE_SIZE} tone={isDestructive ? 'error' : 'neutral'} />
      )}
      {leading}
      <View style={styles.labels}>
        <View style={styles.titles}>
          <AppText variant="bodyMedium" color={isDestructive ? 'errorText' : 'text'}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="footnote" color="secondaryText">
              {subtitle}
            </AppText>
          )}
        </View>
        {Boolean(value) && (
          <AppText color="secondaryText" style={styles.value}>
            {value}
          </AppText>
        )}
        {badge}
      </View>
      {trailing}
      {onPress && trailingIcon && <Icon name={trailingIcon} size={18} color="secondaryText" />}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} {...containerProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row} {...containerProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingVertical: 10,
  },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  titles: { flexShrink: 1 },
  value: { flexShrink: 1 },
});

/** For a row of a ListGroup that lays out its own content. */
export const LIST_ROW_STYLE = styles.row;
