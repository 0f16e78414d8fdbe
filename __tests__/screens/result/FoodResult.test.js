import { fireEvent, screen } from 'expo-router/testing-library';
import { renderAiResult } from '../../support/renderAiResult';
import { advanceTimers, renderApp } from '../../support/renderApp';

function getNoodlesCheckbox() {
  return screen.getByRole('checkbox', { name: '200 g ramen noodles' });
}

async function toggleNoodles() {
  fireEvent.press(getNoodlesCheckbox());
  await advanceTimers();
}

test('keeps a checked ingredient after a restart', async () => {
  const { services, getScan } = await renderAiResult('food');
  await toggleNoodles();

  screen.unmount();
  await renderApp({ url: `/result/${getScan().id}`, services });

  expect(getNoodlesCheckbox()).toBeChecked();
});

test('unchecks an ingredient that is pressed again', async () => {
  await renderAiResult('food');

  await toggleNoodles();
  await toggleNoodles();

  expect(getNoodlesCheckbox()).not.toBeChecked();
});

test.each([
  [45, '45 min'],
  [60, '1 h'],
  [150, '2 h 30 min'],
])('shows totalMinutes=%i as %s', async (totalMinutes, expectedText) => {
  await renderAiResult('food', { payload: { totalMinutes } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('omits the servings when the model gave none', async () => {
  await renderAiResult('food', { payload: { servings: null } });

  expect(screen.queryByText(/Serves/)).toBeNull();
});

test.each([
  [0.5, '50% match'],
  [0.3, 'Guess · 30%'],
])('labels confidence=%f as %s', async (confidence, expectedText) => {
  await renderAiResult('food', { confidence });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
