import { STUDY_SAMPLE } from '../../dev/samples/sampleContent.js';
import { gradeCards, interceptResults, photographSample } from '../support/analysis.js';
import { captureState, pressButton, test } from '../support/index.js';

const CARD_COUNT = STUDY_SAMPLE.paragraphs.length;
const RICH_GUIDE = `# Energy

> **Remember:** 2*3*4 = 24 is *not* emphasis, and \`ATP\` is code.

| Stage | Location |
| --- | --- |
| Glycolysis | Cytoplasm |

- Read [the notes](https://example.com) ![cell](https://example.com/cell.png)
  - Then (a), (b) and (c)

---

    C6H12O6 + 6 O2 -> 6 CO2 + 6 H2O
`;

test('Study and its flashcards', async ({ page }) => {
  await photographSample(page, 'study');
  await page.getByRole('button', { name: 'Practice flashcards' }).waitFor();
  await captureState(page, 'result-study');

  await pressButton(page, 'Practice flashcards');
  await gradeCards(page, ['Again', 'Again']);
  await captureState(page, 'flashcards-question');

  await page.getByRole('button', { name: /^Question:/ }).click();
  await captureState(page, 'flashcards-answer');

  await pressButton(page, 'Edit card');
  await captureState(page, 'flashcards-editing');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Knew it');
  await gradeCards(page, Array(CARD_COUNT - 1).fill('Knew it'));
  await captureState(page, 'flashcards-end-missed');

  await pressButton(page, 'Restart 2 missed cards');
  await gradeCards(page, ['Knew it', 'Knew it']);
  await captureState(page, 'flashcards-end');

  await pressButton(page, 'Done');
  await pressButton(page, 'Practice flashcards');
  await page.getByText('Nothing due').waitFor();
  await captureState(page, 'flashcards-nothing-due');
});

test('Study with every Markdown element and an emptied deck', async ({ page }) => {
  await interceptResults(page, 'analyze', ({ payload }) => {
    Object.assign(payload, { guide: RICH_GUIDE, flashcards: payload.flashcards.slice(0, 1) });
  });
  await photographSample(page, 'study');
  await page.getByRole('heading', { name: 'Energy' }).waitFor();
  await captureState(page, 'result-study-rich-guide');

  await pressButton(page, 'Practice flashcards');
  await pressButton(page, 'Edit card');
  await pressButton(page, 'Delete card');
  await page.getByText('No flashcards').waitFor();
  await captureState(page, 'flashcards-empty');
});
