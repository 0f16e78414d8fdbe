import { fireEvent, screen, userEvent } from 'expo-router/testing-library';
import { advanceTimers } from './renderApp';

/** Presses a button and lets the work that it starts finish. */
export async function pressButton(name) {
  await userEvent.press(screen.getByRole('button', { name }));
  await advanceTimers();
}

export function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Presses a control whose work yields to the event loop between steps, and lets it finish. */
export async function pressControl(name, role = 'button') {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTimers(20);
}
