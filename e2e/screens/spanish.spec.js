import { captureState, expect, openApp, openTab, pressButton, test } from '../support/index.js';

test.use({ locale: 'es-ES' });

test('a document from the camera to History, in Spanish', async ({ page }) => {
  await openApp(page, '/camera?mode=document');
  await pressButton(page, 'Tomar foto');
  const nextButton = page.getByRole('button', { name: /, 1 página$/ });
  await expect(nextButton).toBeEnabled();
  await captureState(page, 'spanish-camera');

  await nextButton.click();
  await expect(page.getByRole('heading', { name: 'Página 1 de 1' })).toBeVisible();
  await captureState(page, 'spanish-crop');

  await pressButton(page, 'Guardar PDF');
  await expect(page.getByRole('button', { name: 'Compartir PDF' })).toBeVisible();
  await captureState(page, 'spanish-result-document');

  await openApp(page, '/camera?mode=barcode');
  await expect(page).toHaveURL(/\/result\//);
  await captureState(page, 'spanish-result-barcode');

  await pressButton(page, 'Cerrar');
  await captureState(page, 'spanish-home');

  await openTab(page, 'Historial');
  await captureState(page, 'spanish-history');

  await pressButton(page, 'Seleccionar escaneos');
  await page.getByRole('checkbox', { name: /, Documento/ }).click();
  await captureState(page, 'spanish-history-selecting');
});
