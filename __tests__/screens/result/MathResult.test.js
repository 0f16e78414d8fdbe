import { fireEvent, screen } from 'expo-router/testing-library';
import { ErrorCode } from '../../../functions/shared/errorCodes';
import { AppError } from '../../../utils/AppError';
import { createFormula } from '../../support/analysisResults';
import { fillField, pressButton } from '../../support/userActions';
import { renderAiResult } from '../../support/renderAiResult';

async function correctProblem(problemText) {
  await pressButton('Edit the problem');
  fillField('Problem', problemText);
  await pressButton('Solve again');
}

test.each([
  ['checked', ['Checked']],
  ['failed', ['Check failed', 'This answer looks wrong']],
  ['unchecked', []],
])('shows verification=%s as %j', async (verification, expectedTexts) => {
  await renderAiResult('math', { payload: { verification } });

  const elements = screen.queryAllByText(/^(Checked|Check failed|This answer looks wrong)$/);
  expect(elements.map((element) => element.props.children)).toEqual(expectedTexts);
});

test('labels a typeset formula with its plain text', async () => {
  await renderAiResult('math');

  expect(screen.getByRole('img', { name: 'x = 2, x = 3' })).toBeOnTheScreen();
});

test.each([
  ['no SVG', null],
  ['an SVG that refers to an image', '<svg><image href="photo.png"/></svg>'],
])('shows a formula with %s as plain text', async (_description, svg) => {
  await renderAiResult('math', { payload: { answer: createFormula('x = 7', { svg }) } });

  expect(screen.getByText('x = 7')).toBeOnTheScreen();
});

test('solves a corrected problem from its text', async () => {
  const { services } = await renderAiResult('math');

  await correctProblem('2x = 8');

  expect(services.backend.analyze.mock.lastCall[0]).toMatchObject({
    problemText: '2x = 8',
    images: [],
  });
});

test('keeps a correction whose analysis failed', async () => {
  const { services } = await renderAiResult('math');
  services.backend.server.runModel.mockRejectedValue(new AppError(ErrorCode.MODEL_UNAVAILABLE));
  await correctProblem('2x = 8');

  await pressButton('Edit the problem');

  expect(screen.getByLabelText('Problem')).toHaveDisplayValue('2x = 8');
});

test.each([
  ['shrinks to fit', 15, 0],
  ['is too wide to shrink', 60, 1],
])(
  'shows the scroll hint only when needed: a formula that %s',
  async (_description, widthEm, expectedCount) => {
    await renderAiResult('math', { payload: { problem: createFormula('wide', { widthEm }) } });

    fireEvent(screen.getByRole('img', { name: 'wide' }), 'layout', {
      nativeEvent: { layout: { width: 500 } },
    });

    expect(screen.queryAllByText(/^Swipe/, { includeHiddenElements: true })).toHaveLength(
      expectedCount,
    );
  },
);
