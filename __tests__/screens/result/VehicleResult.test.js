import { screen } from 'expo-router/testing-library';
import { createVinDecode } from '../../support/analysisResults';
import { fillField, pressButton } from '../../support/userActions';
import { renderAiResult } from '../../support/renderAiResult';

const vinDecode = createVinDecode();

test("labels the model's specs, history and parts as unverified", async () => {
  await renderAiResult('vehicle');

  expect(screen.getAllByText('unverified, AI-generated')).toHaveLength(3);
});

test('says that the history describes the model', async () => {
  await renderAiResult('vehicle');

  expect(screen.getByText(/not this car's accidents or mileage/)).toBeOnTheScreen();
});

test('names vPIC as the source of decoded facts', async () => {
  await renderAiResult('vehicle', { payload: { vinDecode } });

  expect(screen.getByText('From NHTSA vPIC')).toBeOnTheScreen();
});

test('does not name vPIC without a VIN', async () => {
  await renderAiResult('vehicle');

  expect(screen.queryByText('From NHTSA vPIC')).toBeNull();
});

test('shows the decoded facts when only the model failed', async () => {
  const payload = { vinDecode, hasAiDetails: false, specs: [], history: [], parts: [] };

  await renderAiResult('vehicle', { payload });

  expect(screen.getByText('3.0 L V6')).toBeOnTheScreen();
  expect(screen.getByText("History and parts aren't available")).toBeOnTheScreen();
});

test('searches Amazon for a part of the decoded vehicle', async () => {
  const { services } = await renderAiResult('vehicle', { payload: { vinDecode } });

  await pressButton('Search Amazon for Timing belt kit');

  const url = new URL(services.links.openUrl.mock.lastCall[0]);
  expect(url.searchParams.get('k')).toBe('2003 Honda Accord Timing belt kit');
});

test('decodes a VIN typed into the result', async () => {
  const { services } = await renderAiResult('vehicle');

  fillField('VIN', vinDecode.vin);
  await pressButton('Decode VIN');

  expect(services.backend.decodeVin.mock.lastCall[0].vin).toBe(vinDecode.vin);
});

test('does not offer to decode the VIN that is already decoded', async () => {
  await renderAiResult('vehicle', { payload: { vinDecode } });

  expect(screen.queryByRole('button', { name: 'Decode VIN' })).toBeNull();
});

test('marks a model year that vPIC did not confirm as an estimate', async () => {
  const facts = { ...vinDecode.facts, modelYear: null };

  await renderAiResult('vehicle', {
    payload: { yearRange: '1986', vinDecode: createVinDecode({ facts }) },
  });

  expect(screen.getByText('1986 (estimated) · Coupe')).toBeOnTheScreen();
});

test('offers another analysis when only the model failed', async () => {
  const payload = { vinDecode, hasAiDetails: false };
  const { getScan } = await renderAiResult('vehicle', { payload });

  await pressButton('Re-analyze');

  expect(getScan().result.payload.hasAiDetails).toBe(true);
});

test('asks before a VIN typed into the result is discarded', async () => {
  await renderAiResult('vehicle');
  fillField('VIN', '1HGCM8');

  await pressButton('Close');

  expect(screen.getByText('Discard this VIN?')).toBeOnTheScreen();
});

test.each([
  ['AWD/All-Wheel Drive', 'All-wheel drive'],
  ['6x4', '6x4'],
])('shows the vPIC term %j as %j', async (drive, expectedText) => {
  const facts = { ...vinDecode.facts, drive };

  await renderAiResult('vehicle', { payload: { vinDecode: createVinDecode({ facts }) } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
