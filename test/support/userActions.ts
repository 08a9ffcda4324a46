import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTimers } from './renderApp';

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Also waits for the action that follows once the sheet has faded out. */
export async function pressSheetButton(name) {
  await pressButton(name);
  await advanceTimers(2000);
}

export async function doubleTapButton(name) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTimers();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

export async function pickDateTime(buttonName, localTime) {
  await pressButton(buttonName);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(localTime));
  await advanceTimers();
}
