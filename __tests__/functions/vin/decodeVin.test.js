import { createAnalysisHarness } from '../support/createAnalysisHarness.js';

let harness;
beforeEach(async () => {
  harness = await createAnalysisHarness();
});

async function getVinDecode(vin) {
  return (await harness.callFunction('decodeVin', { vin })).result.payload.vinDecode;
}

test('takes the facts from vPIC', async () => {
  expect(await getVinDecode('1hgcm826 33a004352')).toEqual({
    vin: '1HGCM82633A004352',
    checksumValid: true,
    wmi: '1HG',
    modelYear: 2003,
    facts: {
      make: 'Honda',
      model: 'Accord',
      trim: 'EX-V6',
      modelYear: 2003,
      bodyStyle: 'Coupe',
      engine: 'V6 J30A4',
      fuel: 'Gasoline',
      drive: null,
      transmission: null,
      manufacturer: 'American Honda Motor Co., Inc.',
      country: 'United States',
    },
  });
});

test('decodes a VIN with a wrong check digit', async () => {
  expect(await getVinDecode('1HGCM82653A741989')).toMatchObject({
    checksumValid: false,
    facts: { model: 'Accord' },
  });
});

test('rejects an invalid VIN as invalid-argument', async () => {
  await expect(getVinDecode('1HGCM82633A00435Q')).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

test('drops a spec and a year from the model that vPIC covers', async () => {
  const specs = [
    { topic: 'fuel', key: 'Combustible', value: 'Diésel' },
    { topic: 'other', key: 'Plazas', value: '5' },
  ];
  harness.setNextAnswer({ specs, yearRange: '2015–2019' });

  const { result } = await harness.callFunction('decodeVin');

  expect(result.payload).toMatchObject({
    yearRange: '2003',
    specs: [{ key: 'Plazas', value: '5' }],
  });
});

test('discards details that describe another vehicle', async () => {
  harness.setNextAnswer({ make: 'Toyota', model: 'Camry' });

  const { result } = await harness.callFunction('decodeVin');

  expect(result.payload).toMatchObject({
    make: 'Honda',
    model: 'Accord',
    history: [],
    hasAiDetails: false,
  });
});

test('returns the facts and refunds when only the model fails', async () => {
  harness.setNextAnswer({ history: 'not a list' });

  expect(await harness.callFunction('decodeVin')).toMatchObject({
    result: { label: 'Honda Accord EX-V6', payload: { hasAiDetails: false } },
    account: { usedToday: 0 },
  });
});

test('keeps the serial number from the model', async () => {
  await harness.callFunction('decodeVin');

  expect(harness.generate.mock.lastCall[0].text).not.toContain('004352');
});

test('labels the result with the VIN when neither source knows it', async () => {
  harness.setNextAnswer({ isRecognized: false });

  const { result } = await harness.callFunction('decodeVin', { vin: '00000000000000000' });

  expect(result.label).toBe('00000000000000000');
});

test.each(['1HGCM82633A004352', 'VIN: IHGCM82633AOO4352', '*I1HGCM82633A004352*'])(
  'decodes the photographed plate "%s" as one analysis',
  async (vin) => {
    harness.setNextAnswer({ vin, make: '', model: '' });

    expect(await harness.callFunction('analyze', { mode: 'vehicle' })).toMatchObject({
      result: { payload: { model: 'Accord', vinDecode: { vin: '1HGCM82633A004352' } } },
      account: { usedToday: 1 },
    });
  },
);

test('field report 11: a 2009 truck is not dated 2039', async () => {
  expect((await getVinDecode('1FUJGLDRX9L390121')).facts.modelYear).toBe(2009);
});

test("field report 11: vPIC's year wins where position 7 selects the wrong cycle", async () => {
  // A school bus, for which the position 7 rule alone gives 1986.
  expect((await getVinDecode('4DRBUC8N0GB166000')).modelYear).toBe(2016);
});

test('field report 11: a year that vPIC cannot confirm is not a fact', async () => {
  expect(await getVinDecode('WVWZZZ1JZ3W883787')).toMatchObject({
    modelYear: 2003,
    facts: { modelYear: null },
  });
});

test('field report 12: a European VIN without a check digit decodes with a warning', async () => {
  expect(await getVinDecode('WVWZZZ1JZ3W883787')).toMatchObject({
    checksumValid: false,
    facts: { make: 'Volkswagen', country: 'Germany' },
  });
});

test.each([
  ['WBAUD910X0P171562', 'BMW'],
  ['JTDKB20U5U3221731', 'Toyota'],
])('field report 12: %s has no year code and decodes with an empty year', async (vin, make) => {
  expect(await getVinDecode(vin)).toMatchObject({
    modelYear: null,
    facts: { make, modelYear: null },
  });
});
