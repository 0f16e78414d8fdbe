import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { RADII, SIZES, SPACING } from '../../constants/tokens';
import { useStores } from '../../contexts/StoresContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useIsLargeType } from '../../hooks/useIsLargeType';
import { useToast } from '../../hooks/useToast';
import { getBarcodeSubtitle } from '../../utils/barcode/describeBarcode';

export const CollectedCodeRow = memo(function CollectedCodeRow({ scan }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const { barcodeCollection, scans } = useStores();
  const { showUndoToast } = useToast();
  const isLargeType = useIsLargeType();
  const { id, title, collection } = scan;

  async function removeFromList() {
    await scans.updateScan(id, () => ({ collection: null }));
    showUndoToast(t('barcode.collection.removed'), () =>
      scans.updateScan(id, () => ({ collection })),
    );
  }

  return (
    <Card style={styles.row}>
      <Touchable
        onPress={() => router.navigate(`/result/${id}`)}
        style={[styles.texts, isLargeType && styles.fullWidth]}
      >
        <AppText variant="bodyMedium" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="footnote" color="secondaryText">
          {getBarcodeSubtitle(scan.result, t)}
        </AppText>
      </Touchable>
      <View style={[styles.stepper, { backgroundColor: colors.control }]}>
        {collection.count > 1 ? (
          <IconButton
            icon="remove"
            size={20}
            label={t('barcode.collection.decrease', { title })}
            onPress={() => barcodeCollection.changeCount(id, -1)}
          />
        ) : (
          <IconButton
            icon="trash-outline"
            size={18}
            label={t('barcode.collection.remove', { title })}
            onPress={removeFromList}
          />
        )}
        <AppText aria-live="polite" variant="button" isCentered style={styles.count}>
          {collection.count}
        </AppText>
        <IconButton
          icon="add"
          size={20}
          label={t('barcode.collection.increase', { title })}
          onPress={() => barcodeCollection.changeCount(id, 1)}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingLeft: SPACING.screen,
    borderRadius: RADII.group,
  },
  texts: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  fullWidth: { minWidth: '100%' },
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.control },
  count: { minWidth: SPACING.card, fontVariant: ['tabular-nums'] },
});
