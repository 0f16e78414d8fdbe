import { listHexValues, seedColorScan, seedPalette } from '../../support/colors';
import { createFakeServices } from '../../support/createFakeServices';
import { restartStores, startStores } from '../../support/startStores';

const [RED, GREEN, BLUE] = ['#FF0000', '#00FF00', '#0000FF'];

async function startWithPalette(hexValues) {
  const services = createFakeServices();
  const palette = await seedPalette(services, 'Kitchen', hexValues);
  return { ...(await startStores(services)), palette };
}

const listNames = (stores) => stores.palettes.getState().palettes.map(({ name }) => name);

test('lists stored palettes newest first', async () => {
  const services = createFakeServices();
  await seedPalette(services, 'Older');
  await seedPalette(services, 'Newer');

  const { stores } = await startStores(services);

  expect(listNames(stores)).toEqual(['Newer', 'Older']);
});

test('skips an unreadable record', async () => {
  const services = createFakeServices();
  await seedPalette(services, 'Kitchen');
  await services.keyValueStorage.setItem('palette:damaged', '{"name":');

  const { stores } = await startStores(services);

  expect(listNames(stores)).toEqual(['Kitchen']);
});

test('truncates a name to 40 characters', async () => {
  const { stores } = await startStores();

  const { name } = await stores.palettes.createPalette('a'.repeat(41));

  expect(name).toHaveLength(40);
});

test('stores both of two concurrent additions', async () => {
  const { palette, ...app } = await startWithPalette([]);
  const addColor = (hex) => app.stores.palettes.addColor(palette.id, { scanId: null, hex });

  await Promise.all([addColor(RED), addColor(BLUE)]);

  const { stores } = await restartStores(app);
  expect(listHexValues(stores, palette.id)).toEqual([RED, BLUE]);
});

test('holds each HEX value once', async () => {
  const { stores, palette } = await startWithPalette([RED]);

  await stores.palettes.addColor(palette.id, { scanId: null, hex: RED });

  expect(listHexValues(stores, palette.id)).toEqual([RED]);
});

test('leaves a palette unchanged when storage refuses the write', async () => {
  const { services, stores, palette } = await startWithPalette([RED]);
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

  const addition = stores.palettes.addColor(palette.id, { scanId: null, hex: BLUE });

  await expect(addition).rejects.toThrow('Disk full');
  expect(listHexValues(stores, palette.id)).toEqual([RED]);
});

test('undo puts a removed color back at its index', async () => {
  const { stores, palette } = await startWithPalette([RED, GREEN, BLUE]);
  const { undo } = await stores.palettes.removeColor(palette.id, palette.colors[1]);

  await undo();

  expect(listHexValues(stores, palette.id)).toEqual([RED, GREEN, BLUE]);
});

test('an addition does not recreate a deleted palette', async () => {
  const { palette, ...app } = await startWithPalette([]);
  await app.stores.palettes.deletePalette(palette.id);

  await app.stores.palettes.addColor(palette.id, { scanId: null, hex: RED });

  const { stores } = await restartStores(app);
  expect(listNames(stores)).toEqual([]);
});

test('undo stores a deleted palette again', async () => {
  const { palette, ...app } = await startWithPalette([RED]);
  const { undo } = await app.stores.palettes.deletePalette(palette.id);

  await undo();

  const { stores } = await restartStores(app);
  expect(stores.palettes.getPalette(palette.id)).toEqual(palette);
});

test('deleting a scan leaves its color in the palette', async () => {
  const services = createFakeServices();
  const scan = await seedColorScan(services, RED);
  const app = await startStores(services);
  const palette = await app.stores.palettes.createPalette('Kitchen');
  await app.stores.palettes.addColor(palette.id, { scanId: scan.id, hex: RED });

  await app.stores.scans.deleteScans([scan.id]);

  const { stores } = await restartStores(app);
  expect(listHexValues(stores, palette.id)).toEqual([RED]);
});
