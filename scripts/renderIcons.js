// Renders the app icon, the adaptive icon and the splash image from assets/source.
import sharp from 'sharp';

const SIZE_PX = 1024;
/** Android's launchers can crop everything outside the central two thirds. */
const ADAPTIVE_PADDING_PX = 170;
/** Android 12 and later show the splash image inside a circle. */
const SPLASH_MASK = Buffer.from(
  `<svg viewBox="0 0 ${SIZE_PX} ${SIZE_PX}"><rect width="100%" height="100%" rx="50%"/></svg>`,
);
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

const mark = await sharp('assets/source/mark.svg').png().toBuffer();
const icon = await sharp('assets/source/background.svg')
  .composite([{ input: mark }])
  .png()
  .toBuffer();

// The App Store refuses an icon with an alpha channel.
await sharp(icon).removeAlpha().toFile('assets/icon.png');

await sharp(icon)
  .composite([{ input: SPLASH_MASK, blend: 'dest-in' }])
  .toFile('assets/splash-icon.png');

await sharp(mark)
  .resize(SIZE_PX - 2 * ADAPTIVE_PADDING_PX)
  .extend({
    top: ADAPTIVE_PADDING_PX,
    right: ADAPTIVE_PADDING_PX,
    bottom: ADAPTIVE_PADDING_PX,
    left: ADAPTIVE_PADDING_PX,
    background: TRANSPARENT,
  })
  .toFile('assets/adaptive-icon.png');
