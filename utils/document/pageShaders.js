import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
} from '@shopify/react-native-skia';
import { resizeImage } from '../image/resizeImage.js';
import { scaleToLongSide } from '../image/scaleToLongSide.js';
import { createUnitSquareHomography, invertHomography } from './homography.js';
import { getSideLengths, rotateCorners } from './quadrilateral.js';

// `track` is runWithDisposal's, and owns every Skia object that these functions create.

/** Bilinear sampling skips pixels below this scale, and Skia has no mipmaps under perspective. */
const MIN_BILINEAR_SCALE = 0.6;

// Skia's CPU backend interprets this for every pixel, so each operation and variable adds time.
// The surface clamps the result to 0..1.
const LEVELS_SHADER_SOURCE = `
  uniform shader page;
  uniform shader levelsMap;

  half4 main(float2 point) {
    const half3 LUMA_WEIGHTS = half3(0.299, 0.587, 0.114);
    half4 levels = levelsMap.eval(point);
    return half4(half3((dot(page.eval(point).rgb, LUMA_WEIGHTS) - levels.r) / levels.g), 1);
  }`;

/** Paints the quadrilateral of `page`, rotated by its rotation, over a rectangle of `size`. */
export function createWarpShader({ photo, page, size }, track) {
  const scale = Math.max(size.width, size.height) / Math.max(...getSideLengths(page.corners));
  const neededLongSidePx = scale * Math.max(page.width, page.height);
  const isPhotoTooLarge =
    neededLongSidePx < MIN_BILINEAR_SCALE * Math.max(photo.width(), photo.height());
  const source = isPhotoTooLarge
    ? track(resizeImage(photo, scaleToLongSide(page, neededLongSidePx)))
    : photo;

  const sourceCorners = rotateCorners(page.corners, page.rotation).map(({ x, y }) => ({
    x: (x * source.width()) / page.width,
    y: (y * source.height()) / page.height,
  }));
  const sourceToUnitSquare = invertHomography(createUnitSquareHomography(sourceCorners));
  const matrix = Skia.Matrix()
    .scale(size.width, size.height)
    .concat(Skia.Matrix(sourceToUnitSquare));
  return track(createImageShader(source, matrix));
}

/** Maps the luma of `pageShader` through `levelsMap`, from createLevelsMap, stretched to `size`. */
export function createLevelsShader({ pageShader, levelsMap, size }, track) {
  const { data, width, height } = levelsMap;
  const imageInfo = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const mapImage = track(Skia.Image.MakeImage(imageInfo, Skia.Data.fromBytes(data), 4 * width));
  const mapMatrix = Skia.Matrix().scale(size.width / width, size.height / height);
  const mapShader = track(createImageShader(mapImage, mapMatrix));
  const effect = track(Skia.RuntimeEffect.Make(LEVELS_SHADER_SOURCE));
  return track(effect.makeShaderWithChildren([], [pageShader, mapShader]));
}

function createImageShader(image, matrix) {
  return image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.None,
    matrix,
  );
}
