import { act, screen } from 'expo-router/testing-library';
import { pressButton } from '../../support/userActions';
import { renderAiResult } from '../../support/renderAiResult';

const SAFETY_NOTE = 'Do not eat or touch based on this ID';

test.each([
  ['a certain result', { confidence: 1 }],
  ['a guess', { confidence: 0.1 }],
  ['a result without details', { summary: '', payload: { facts: [], lookAlikes: [] } }],
])('field report 23: shows the safety note for %s', async (_description, resultOverrides) => {
  await renderAiResult('nature', resultOverrides);

  expect(screen.getByText(SAFETY_NOTE)).toBeOnTheScreen();
});

test('field report 23: re-analyzes an identification', async () => {
  const { services } = await renderAiResult('nature', { label: 'Wrong species' });

  await pressButton('More actions');
  await pressButton('Re-analyze');

  expect(services.backend.analyze).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('heading', { name: 'Monarch butterfly' })).toBeOnTheScreen();
});

test('field report 23: deletes an identification offline', async () => {
  const { services, getScan } = await renderAiResult('nature');
  act(() => services.connectivity.setOnline(false));

  await pressButton('More actions');
  await pressButton('Delete');

  expect(getScan()).toBeNull();
});

test('includes the safety note in shared text', async () => {
  const { services } = await renderAiResult('nature');

  await pressButton('More actions');
  await pressButton('Share as text');

  expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(SAFETY_NOTE));
});

test('omits the look-alikes section when there are none', async () => {
  await renderAiResult('nature', { payload: { lookAlikes: [] } });

  expect(screen.queryByRole('heading', { name: 'Look-alikes' })).toBeNull();
});

test('marks the shared text of a guess as a guess', async () => {
  const { services } = await renderAiResult('nature', { confidence: 0.3 });

  await pressButton('More actions');
  await pressButton('Share as text');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/^This is only a guess/),
  );
});
