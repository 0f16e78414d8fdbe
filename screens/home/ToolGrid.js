import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { MODE_IDS } from '../../constants/modes';
import { SPACING } from '../../constants/tokens';
import { useIsLargeType } from '../../hooks/useIsLargeType';
import { BarcodeTile, DocumentTile, ToolTile } from './ToolTiles';

const SMALL_TILE_MODES = MODE_IDS.filter((mode) => mode !== 'document' && mode !== 'barcode');

export function ToolGrid() {
  const router = useRouter();
  const isLargeType = useIsLargeType();
  const largeTileStyle = isLargeType ? styles.fullWidth : styles.halfWidth;
  const smallTileStyle = isLargeType ? styles.halfWidth : styles.quarterWidth;
  const openCamera = (mode) => router.navigate(`/camera?mode=${mode}`);

  return (
    <View style={styles.grid}>
      <DocumentTile onPress={() => openCamera('document')} style={largeTileStyle} />
      <BarcodeTile onPress={() => openCamera('barcode')} style={largeTileStyle} />
      {SMALL_TILE_MODES.map((mode) => (
        <ToolTile key={mode} mode={mode} onPress={() => openCamera(mode)} style={smallTileStyle} />
      ))}
    </View>
  );
}

// Each basis is below a half or a quarter, which leaves room for the gaps.
const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  fullWidth: { width: '100%' },
  halfWidth: { flexGrow: 1, flexBasis: '45%' },
  quarterWidth: { flexGrow: 1, flexBasis: '21%' },
});
