import { randomUUID } from 'node:crypto';
import { pressButton } from './actions.js';

export function createUnusedEmail() {
  return `new-${randomUUID().slice(0, 8)}@kenlet.test`;
}

export async function fillCredentials(page, { email, password }) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
}

/** From the first step of Sign-in, creates an account whose address is not verified. */
export async function createAccount(page, credentials) {
  await pressButton(page, 'New to Kenlet? Create an account');
  await fillCredentials(page, credentials);
  await pressButton(page, 'Create account');
}

/** Sends a code from Sign-in's code request step, and reads it from the mail server. */
export async function requestEmailCode(page, devServer, email) {
  await pressButton(page, 'Send code');
  await page.getByRole('heading', { name: 'Check your email' }).waitFor();
  const [{ code }] = await devServer.getMail(email);
  return code;
}

export async function submitEmailCode(page, code) {
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
  await pressButton(page, 'Continue');
}
