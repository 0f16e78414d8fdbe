import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useToast } from '../../hooks/useToast';
import { createPhotoViewport, moveCorner } from '../../utils/document/photoViewport';
import {
  getBoundsCorners,
  getCornerIndex,
  getCornersProblem,
  replaceCorner,
} from '../../utils/document/quadrilateral';
import { CornerHandle } from './CornerHandle';
import { CornerMagnifier } from './CornerMagnifier';
import { CORNER_NAMES } from './cornerNames';
import { PageOutline } from './PageOutline';

/** Keeps a handle on the photo's edge inside the view, where Android delivers its touches. */
const PADDING = 16;

/** The photo with four draggable corners. `selectedViewIndex` magnifies a corner without a drag. */
export function CornerEditor({ page: storedPage, viewSize, selectedViewIndex, onMoveCorner }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { colors } = useTheme();
  const { showError } = useToast();
  const [drag, setDrag] = useState(null);

  const corners = drag
    ? replaceCorner(storedPage.corners, drag.cornerIndex, drag.corner)
    : storedPage.corners;
  const page = { ...storedPage, corners };
  const viewport = createPhotoViewport(page, viewSize, PADDING);
  const points = corners.map(viewport.toViewPoint);
  const uri = files.getFileUri(page.imageUri);
  const color = getCornersProblem(page) ? colors.errorText : colors.accent;
  const selectedCornerIndex =
    selectedViewIndex === null ? null : getCornerIndex(selectedViewIndex, page.rotation);
  const magnifiedCornerIndex = drag?.cornerIndex ?? selectedCornerIndex;
  const photoStyle = {
    width: page.width * viewport.scale,
    height: page.height * viewport.scale,
    transform: [{ rotate: `${page.rotation}deg` }],
  };

  function dragCorner(cornerIndex, { x, y }) {
    const offset = { x: x / viewport.scale, y: y / viewport.scale };
    const nextDrag = { cornerIndex, corner: moveCorner(storedPage, cornerIndex, offset) };
    setDrag(nextDrag);
    return nextDrag;
  }

  // The dropped corner stays on screen until the record has it.
  async function dropCorner(cornerIndex, translation) {
    const lastDrag = dragCorner(cornerIndex, translation);
    await onMoveCorner(cornerIndex, lastDrag.corner).catch(showError);
    setDrag((currentDrag) => (currentDrag === lastDrag ? null : currentDrag));
  }

  return (
    <View style={styles.editor}>
      <Image aria-hidden source={{ uri }} fadeDuration={0} style={[styles.photo, photoStyle]} />
      <PageOutline
        size={viewSize}
        points={points}
        dimmedPoints={getBoundsCorners(page).map(viewport.toViewPoint)}
        color={color}
      />
      {CORNER_NAMES.map((name, viewIndex) => {
        const cornerIndex = getCornerIndex(viewIndex, page.rotation);
        return (
          <CornerHandle
            key={name}
            name={name}
            label={t(`document.corners.${name}`)}
            point={points[cornerIndex]}
            color={color}
            onDrag={(translation) => dragCorner(cornerIndex, translation)}
            onDrop={(translation) => dropCorner(cornerIndex, translation)}
          />
        );
      })}
      {magnifiedCornerIndex !== null && (
        <CornerMagnifier
          uri={uri}
          page={page}
          cornerIndex={magnifiedCornerIndex}
          viewport={viewport}
          viewSize={viewSize}
          color={color}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  photo: { position: 'absolute', borderRadius: RADII.badge },
});
