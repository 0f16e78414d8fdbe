import { useTranslation } from 'react-i18next';
import { Magnifier, MAGNIFIER_SIZE } from '../../components/Magnifier';
import { clampPoint } from '../../utils/document/quadrilateral';
import { PageOutline } from './PageOutline';

const ZOOM = 3;
const FINGER_CLEARANCE = 44;
const LENS_SIZE = { width: MAGNIFIER_SIZE, height: MAGNIFIER_SIZE };

/** Above the finger; beside it where the view has no room above. */
function getLensPosition(center, viewSize) {
  const top = center.y - FINGER_CLEARANCE - MAGNIFIER_SIZE;
  const isOnLeftHalf = center.x < viewSize.width / 2;
  const sideLeft = isOnLeftHalf
    ? center.x + FINGER_CLEARANCE
    : center.x - FINGER_CLEARANCE - MAGNIFIER_SIZE;
  const { x, y } = clampPoint(
    { x: top >= 0 ? center.x - MAGNIFIER_SIZE / 2 : sideLeft, y: top },
    { width: viewSize.width - MAGNIFIER_SIZE, height: viewSize.height - MAGNIFIER_SIZE },
  );
  return { left: x, top: y };
}

export function CornerMagnifier({ uri, page, cornerIndex, viewport, viewSize, color }) {
  const { t } = useTranslation();
  const points = page.corners.map(viewport.toViewPoint);
  const center = points[cornerIndex];
  const lensPoints = points.map(({ x, y }) => ({
    x: MAGNIFIER_SIZE / 2 + ZOOM * (x - center.x),
    y: MAGNIFIER_SIZE / 2 + ZOOM * (y - center.y),
  }));

  return (
    <Magnifier
      uri={uri}
      imageSize={page}
      point={page.corners[cornerIndex]}
      scale={ZOOM * viewport.scale}
      rotation={page.rotation}
      label={t('document.magnifier')}
      style={getLensPosition(center, viewSize)}
    >
      <PageOutline size={LENS_SIZE} points={lensPoints} color={color} />
    </Magnifier>
  );
}
