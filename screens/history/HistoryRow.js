import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ScanRow } from '../../components/ScanRow';
import { RADII, SPACING } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useDeleteScans } from '../../hooks/useDeleteScans';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { getScanHref } from '../../utils/scans/getScanHref';
import { SearchExcerpt } from './SearchExcerpt';
import { SwipeToDelete } from './SwipeToDelete';

/** `isSelected` is undefined outside selection. A change of `refreshKey` renews "Today" and "due". */
export const HistoryRow = memo(function HistoryRow({
  scan,
  words,
  isFirstOfDay,
  isLastOfDay,
  isSelected,
  onToggle,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDay, formatTime } = useDateFormats();
  const deleteScans = useDeleteScans();
  const deleteScan = useGuardedAction(() => deleteScans([scan.id]));
  const isSelecting = isSelected !== undefined;
  const toggleSelection = () => onToggle(scan.id);

  const selectingProps = {
    role: 'checkbox',
    'aria-checked': isSelected,
    leading: (
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'accentText' : 'secondaryText'}
      />
    ),
    onPress: toggleSelection,
  };
  const browsingProps = {
    timeLabel: formatTime(scan.createdAt),
    accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
    onAccessibilityAction: deleteScan,
    onLongPress: toggleSelection,
    onPress: () => router.navigate(getScanHref(scan)),
  };

  return (
    <View>
      {isFirstOfDay && (
        <AppText role="heading" variant="section" color="secondaryText" style={styles.day}>
          {formatDay(scan.createdAt)}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          isFirstOfDay && styles.first,
          isLastOfDay && styles.last,
          { borderColor: colors.border },
        ]}
      >
        <SwipeToDelete
          key={isSelecting}
          label={t('history.deleteScan', { title: scan.title })}
          isEnabled={!isSelecting}
          onDelete={deleteScan}
        >
          <ScanRow scan={scan} {...(isSelecting ? selectingProps : browsingProps)}>
            {words.length > 0 && <SearchExcerpt scan={scan} words={words} />}
          </ScanRow>
        </SwipeToDelete>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  day: { paddingHorizontal: SPACING.xs, paddingTop: 14, paddingBottom: 10 },
  frame: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.group, borderTopRightRadius: RADII.group },
  last: { borderBottomLeftRadius: RADII.group, borderBottomRightRadius: RADII.group },
});
