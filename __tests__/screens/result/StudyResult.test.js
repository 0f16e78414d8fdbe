import { screen } from 'expo-router/testing-library';
import { fillField, pressButton } from '../../support/userActions';
import { renderAiResult } from '../../support/renderAiResult';
import { readSharedFiles } from '../../support/readSharedFiles';

test('exposes the headings of the guide', async () => {
  await renderAiResult('study');

  expect(screen.getByRole('heading', { name: 'Three stages' })).toBeOnTheScreen();
});

test('loads no image from the guide', async () => {
  const guide = 'A cell ![cell](https://example.com/cell.png)';

  await renderAiResult('study', { payload: { guide } });

  const sources = screen.root.findAll((element) => element.props.source?.uri?.startsWith('http'));
  expect(sources).toHaveLength(0);
});

test('shows a link in the guide as text without an action', async () => {
  await renderAiResult('study', { payload: { guide: 'Read [the notes](https://example.com).' } });

  const guideText = screen.getByText('Read the notes.');

  expect(guideText.findAll((element) => element.props.onPress)).toHaveLength(0);
});

test('opens the flashcards', async () => {
  const { getScan } = await renderAiResult('study');

  await pressButton('Practice flashcards');

  expect(screen).toHavePathname(`/flashcards/${getScan().id}`);
});

test('exports the edited cards for Anki', async () => {
  const { services } = await renderAiResult('study');
  await pressButton(/^Edit card: Where does glycolysis/);
  fillField('Answer', 'In the cytosol');
  await pressButton('Save');

  await pressButton('Export for Anki');

  const [{ text }] = await readSharedFiles(services);
  expect(text).toContain('Where does glycolysis take place?\tIn the cytosol\n');
});
