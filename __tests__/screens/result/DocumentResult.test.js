import { screen, userEvent } from 'expo-router/testing-library';
import { useEffect } from 'react';
import { createFakeServices } from '../../support/createFakeServices';
import { renderApp } from '../../support/renderApp';
import { seedDocument } from '../../support/seedDocument';

async function openResult(options, services = createFakeServices()) {
  const scan = await seedDocument(services, { pageCount: 2, isSaved: true, ...options });
  await renderApp({ url: `/result/${scan.id}`, services });
  return { scan, services };
}

test.each([/^2 pages$/, /^\d+ KB$/])('shows the detail %s', async (text) => {
  await openResult();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('shares the PDF under its title', async () => {
  const { services } = await openResult({ title: 'Lease 1/2' });

  await userEvent.press(screen.getByRole('button', { name: 'Share PDF' }));

  expect(services.sharing.shareFile).toHaveBeenCalledWith({
    uri: expect.stringMatching(/\/Lease 1 2\.pdf$/),
    mimeType: 'application/pdf',
  });
});

test('a thumbnail opens the viewer at its page', async () => {
  const PdfViewer = jest.fn(() => null);
  await openResult({}, createFakeServices({ PdfViewer }));

  await userEvent.press(screen.getByRole('button', { name: 'View page 2' }));

  expect(PdfViewer.mock.lastCall[0]).toMatchObject({
    uri: expect.stringMatching(/\.pdf$/),
    pageNumber: 2,
  });
});

test('shows the pages as images when the viewer fails', async () => {
  function PdfViewer({ onError }) {
    useEffect(() => onError(new Error('No native module')), [onError]);
    return null;
  }
  await openResult({}, createFakeServices({ PdfViewer }));

  await userEvent.press(screen.getByRole('button', { name: 'View PDF' }));

  expect(screen.getByLabelText('Page 2')).toBeOnTheScreen();
});

test('Edit pages reopens Crop', async () => {
  const { scan } = await openResult();

  await userEvent.press(screen.getByRole('button', { name: 'Edit pages' }));

  expect(screen).toHavePathname(`/crop/${scan.id}`);
});

test('an unfinished document opens in Crop', async () => {
  const { scan } = await openResult({ isSaved: false });

  expect(screen).toHavePathname(`/crop/${scan.id}`);
});
