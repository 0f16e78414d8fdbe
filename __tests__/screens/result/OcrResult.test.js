import { act, fireEvent, screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { ErrorCode } from '../../../functions/shared/errorCodes';
import { MAX_TRANSLATION_CHARACTERS } from '../../../functions/shared/limits';
import { AppError } from '../../../utils/AppError';
import { fillField, pressButton } from '../../support/userActions';
import { readSharedFiles } from '../../support/readSharedFiles';
import { rejectNextWrite } from '../../support/rejectNextWrite';
import { renderAiResult } from '../../support/renderAiResult';
import { advanceTimers, renderApp } from '../../support/renderApp';

async function editText(text) {
  fillField('Recognized text', text);
  await advanceTimers();
}

async function chooseLanguage(name) {
  await pressButton(/^Translate into/);
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTimers();
}

describe('editing', () => {
  test('saves an edit and marks the scan as edited', async () => {
    const { getScan } = await renderAiResult('ocr');

    await editText('Closed on Sundays');

    expect(getScan()).toMatchObject({ hasUserEdits: true, result: { text: 'Closed on Sundays' } });
  });

  test.each([
    ['مغلق يوم الأحد', 'rtl'],
    ['1. סגור', 'rtl'],
    ['Closed (مغلق)', undefined],
  ])('writes %j in the direction %s', async (text, expectedDirection) => {
    await renderAiResult('ocr', { text });

    const { style } = screen.getByLabelText('Recognized text').props;

    expect(StyleSheet.flatten(style).writingDirection).toBe(expectedDirection);
  });

  test('asks before an unsaved edit is discarded', async () => {
    const { services } = await renderAiResult('ocr');
    rejectNextWrite(services);
    await editText('Closed on Sundays');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  test('keeps an edit that storage refused, and saves it on request', async () => {
    const { services, getScan } = await renderAiResult('ocr');
    rejectNextWrite(services);
    await editText('Closed on Sundays');

    await pressButton('Save again');

    expect(getScan().result.text).toBe('Closed on Sundays');
  });
});

describe('translation', () => {
  test('translates the edited text into the chosen language', async () => {
    await renderAiResult('ocr');
    await editText('Closed');
    await chooseLanguage('French');

    await pressButton('Translate');

    expect(screen.getByText('[fr] Closed')).toBeOnTheScreen();
  });

  test('keeps the default language when the text is edited', async () => {
    await renderAiResult('ocr');

    await editText('Closed');

    expect(screen.getByRole('button', { name: 'Translate into Spanish' })).toBeOnTheScreen();
  });

  test('sends one request on a double tap', async () => {
    const { services } = await renderAiResult('ocr');
    services.backend.translate.mockReturnValue(new Promise(() => {}));
    const button = screen.getByRole('button', { name: 'Translate' });

    await act(async () => fireEvent.press(button));
    await act(async () => fireEvent.press(button));
    await advanceTimers();

    expect(services.backend.translate).toHaveBeenCalledTimes(1);
  });

  test('remembers the language after a restart', async () => {
    const { services, getScan } = await renderAiResult('ocr');
    await chooseLanguage('Japanese');

    screen.unmount();
    await renderApp({ url: `/result/${getScan().id}`, services });

    expect(screen.getByRole('button', { name: 'Translate into Japanese' })).toBeOnTheScreen();
  });

  test('filters the picker by the search text', async () => {
    await renderAiResult('ocr');
    await pressButton(/^Translate into/);

    fillField('Search languages', 'chin');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  test.each([
    ['empty text', { text: ' \n' }, 'Spanish', /no text to translate/],
    ['the same language', { sourceLang: 'en' }, 'English', /already in that language/],
    [
      'too much text',
      { text: 'a'.repeat(MAX_TRANSLATION_CHARACTERS + 1) },
      'Spanish',
      /Up to 10,000/,
    ],
  ])('refuses %s without a request', async (_description, result, language, expectedMessage) => {
    const { services } = await renderAiResult('ocr', result);
    await chooseLanguage(language);

    await pressButton('Translate');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(services.backend.translate).not.toHaveBeenCalled();
  });

  test('removes a refusal when its cause is changed', async () => {
    await renderAiResult('ocr', { text: '' });
    await pressButton('Translate');

    await editText('Hello');

    expect(screen.queryByText(/no text to translate/)).toBeNull();
  });

  test('refunds a cancelled translation', async () => {
    const { services } = await renderAiResult('ocr');
    services.backend.server.runModel.mockReturnValue(new Promise(() => {}));
    await pressButton('Translate');

    await pressButton('Cancel translation');

    expect(screen.getByRole('button', { name: 'Translate' })).toBeOnTheScreen();
    expect(services.backend.server.getAccount().usedToday).toBe(0);
  });

  test('says that translating needs a connection', async () => {
    const { services } = await renderAiResult('ocr');
    act(() => services.connectivity.setOnline(false));

    await pressButton('Translate');

    expect(screen.getByText(/Translating needs a connection/)).toBeOnTheScreen();
  });

  test('opens Upgrade for a free user at the daily limit', async () => {
    const { services } = await renderAiResult('ocr');
    services.backend.server.updateAccount({ usedToday: 10 });

    await pressButton('Translate');

    expect(screen).toHavePathname('/upgrade');
  });

  test('marks the translation as out of date after an edit', async () => {
    await renderAiResult('ocr');
    await pressButton('Translate');

    await editText('Closed');

    expect(screen.getByText('Out of date')).toBeOnTheScreen();
  });

  test('removes the mark when the edit is reverted', async () => {
    await renderAiResult('ocr', { text: 'Open' });
    await pressButton('Translate');
    await editText('Closed');

    await editText('Open');

    expect(screen.queryByText('Out of date')).toBeNull();
  });
});

describe('a translation that fails after the Result was closed', () => {
  async function failAfterClosing(errorCode) {
    const { services } = await renderAiResult('ocr');
    let rejectRequest;
    services.backend.translate.mockReturnValue(
      new Promise((_resolve, reject) => {
        rejectRequest = reject;
      }),
    );
    await pressButton('Translate');
    await pressButton('Close');
    rejectRequest(new AppError(errorCode));
    await advanceTimers();
  }

  test('shows a toast with the reason', async () => {
    await failAfterClosing(ErrorCode.MODEL_UNAVAILABLE);

    expect(screen.getByText(/wasn't translated. The AI is unavailable/)).toBeOnTheScreen();
  });

  test('shows the reason on the Result when it is opened again', async () => {
    await failAfterClosing(ErrorCode.MODEL_UNAVAILABLE);

    await pressButton('View');

    expect(screen.getByText(/^The AI is unavailable/)).toBeOnTheScreen();
  });

  test('does not open Upgrade at the daily limit', async () => {
    await failAfterClosing(ErrorCode.QUOTA_EXCEEDED);

    expect(screen).toHavePathname('/');
  });
});

describe('export', () => {
  test('field report 21: two consecutive exports both write their files', async () => {
    const { services } = await renderAiResult('ocr', { text: 'First' });
    await pressButton('Export the text as TXT');
    const [firstFile] = await readSharedFiles(services);

    await editText('Второй');
    await pressButton('Export the text as TXT');

    const [, secondFile] = await readSharedFiles(services);
    expect([firstFile.text, secondFile.text]).toEqual(['First', 'Второй']);
  });

  test('keeps only the newest export of a format with the scan', async () => {
    const { getScan } = await renderAiResult('ocr');

    await pressButton('Export the text as TXT');
    await pressButton('Export the text as TXT');

    expect(getScan().exportFiles.map((file) => file.format)).toEqual(['txt']);
  });

  test('prints the translation into a PDF', async () => {
    const { services } = await renderAiResult('ocr', { text: 'Open' });
    await pressButton('Translate');

    await pressButton('Export the translation as PDF');

    expect(await readSharedFiles(services)).toMatchObject([
      { mimeType: 'application/pdf', text: expect.stringContaining('>[es] Open</p>') },
    ]);
  });

  test('shows the failure of the printer', async () => {
    const { services } = await renderAiResult('ocr');
    services.printer.createPdfFromHtml.mockRejectedValue(new AppError(ErrorCode.TIMEOUT));

    await pressButton('Export the text as PDF');

    expect(screen.getByText(/That took too long/)).toBeOnTheScreen();
  });

  test('disables the export of empty text', async () => {
    await renderAiResult('ocr', { text: '' });

    expect(screen.getByRole('button', { name: 'Export the text as TXT' })).toBeDisabled();
  });
});
