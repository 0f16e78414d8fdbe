import { createPaletteStore } from '../../stores/palettes/createPaletteStore';
import { createColorSample } from '../../utils/color/colorSample';
import { createSolidPng } from './createFakeImages';
import { seedScan } from './seedScan';

/** Stores a color scan from the live camera, before the app launches. */
export function seedColorScan(services, hex, fields) {
  const result = createColorSample(hex);
  return seedScan(services, { mode: 'color', result, imageUris: [], ...fields });
}

/** Stores a palette, before the app launches. */
export function seedPalette(services, name, hexValues = []) {
  services.clock.advanceTime(1);
  const colors = hexValues.map((hex) => ({ id: services.createId(), scanId: null, hex }));
  return createPaletteStore({ services }).createPalette(name, colors);
}

export function setCameraColor(services, color) {
  services.camera.captureCenterPng.mockImplementation(async (sizePx) =>
    createSolidPng({ color, width: sizePx, height: sizePx }),
  );
}

export function listHexValues(stores, paletteId) {
  return stores.palettes.getPalette(paletteId).colors.map(({ hex }) => hex);
}
