import { createAnalysisHarness } from '../support/createAnalysisHarness.js';

async function getPayload(mode, answerOverrides) {
  const harness = await createAnalysisHarness();
  harness.setNextAnswer(answerOverrides);
  const { result } = await harness.callFunction('analyze', { mode });
  return result.payload;
}

async function getStepFormula(formula) {
  const { steps } = await getPayload('math', { steps: [{ explanation: 'Divide.', formula }] });
  return steps[0].formula;
}

test('drops a blank list item', async () => {
  expect((await getPayload('nature', { lookAlikes: [''] })).lookAlikes).toEqual([]);
});

test('removes the numbering of steps, which the app adds', async () => {
  const { steps } = await getPayload('food', { steps: ['1. Boil.', '- Stir.', '1.5 l go in.'] });

  expect(steps).toEqual(['Boil.', 'Stir.', '1.5 l go in.']);
});

test('drops a spec without a value', async () => {
  const specs = [{ topic: 'engine', key: 'Engine', value: '' }];

  expect((await getPayload('vehicle', { specs })).specs).toEqual([]);
});

test.each(['Unknown', 'N/A', 'Desconocida'])(
  'leaves the brand "%s" out of the search',
  async (brand) => {
    expect(await getPayload('product', { label: 'Moka pot', brand })).toEqual({
      productBrand: '',
      searchQuery: 'Moka pot',
    });
  },
);

test('reads an empty step formula as none', async () => {
  expect(await getStepFormula({ text: '', latex: '' })).toBeNull();
});

test.each([
  ['backslashes that JSON read as escapes', '\frac{6}{2} \times 1 \neq 0'],
  ['display delimiters', '\\[ \\frac{6}{2} \\times 1 \\neq 0 \\]'],
])('typesets LaTeX with %s', async (_description, latex) => {
  const expected = await getStepFormula({ text: '3', latex: '\\frac{6}{2} \\times 1 \\neq 0' });

  expect(await getStepFormula({ text: '3', latex })).toEqual(expected);
});
