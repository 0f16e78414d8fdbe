import { SAMPLE_VIN } from '../../dev/samples/sampleContent.js';
import {
  captureStateAtText,
  openApp,
  pressButton,
  signInAsNewUser,
  test,
} from '../support/index.js';

test.use({ locale: 'es-ES' });

async function photographInSpanish(page, mode) {
  await openApp(page, `/camera?mode=${mode}`);
  await pressButton(page, 'Tomar foto');
}

test('Upgrade, Sign-in and Premium in Spanish', async ({ page, devServer }) => {
  await openApp(page, '/upgrade');
  await captureStateAtText(page, 'spanish-upgrade', 'al mes');

  await pressButton(page, 'Inicia sesión para suscribirte');
  await captureStateAtText(page, 'spanish-sign-in', 'Hola de nuevo');

  await signInAsNewUser(page, devServer, { plan: 'premium' });
  await openApp(page, '/account');
  await captureStateAtText(page, 'spanish-account-premium', 'Premium hasta');
});

test('Flashcards in Spanish', async ({ page }) => {
  await photographInSpanish(page, 'study');
  await pressButton(page, 'Practicar con tarjetas');
  await captureStateAtText(page, 'spanish-flashcards', 'La sabía');
});

test('Food in Spanish', async ({ page }) => {
  await photographInSpanish(page, 'food');
  await captureStateAtText(page, 'spanish-result-food', 'de coincidencia');
});

test('Text in Spanish', async ({ page }) => {
  await photographInSpanish(page, 'ocr');
  await captureStateAtText(page, 'spanish-result-text', 'Texto reconocido');
});

test('Vehicle in Spanish', async ({ page }) => {
  await openApp(page, `/vin?vin=${SAMPLE_VIN}`);
  await pressButton(page, 'Decodificar VIN');
  await captureStateAtText(page, 'spanish-result-vehicle', 'Cupé');
});
