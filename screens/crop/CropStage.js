import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/tokens';
import { useTheme } from '../../contexts/ThemeContext';
import { CornerEditor } from './CornerEditor';
import { PagePreview } from './PagePreview';

/** Fills the free height with the corner editor or the preview of `page`. */
export function CropStage({ page, isPreviewShown, ...editorProps }) {
  const { colors } = useTheme();
  const [viewSize, setViewSize] = useState(null);

  // A screen covered by another can report an empty layout.
  function measureStage({ nativeEvent: { layout } }) {
    if (layout.width > 0) {
      setViewSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View
      testID="crop-stage"
      onLayout={measureStage}
      style={[styles.stage, { backgroundColor: colors.card }]}
    >
      {isPreviewShown && <PagePreview key={page.id} page={page} />}
      {!isPreviewShown && viewSize && (
        <CornerEditor key={page.id} page={page} viewSize={viewSize} {...editorProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, minHeight: 184, borderRadius: RADII.card, overflow: 'hidden' },
});
