import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTimers } from './renderApp';
import { tapElement } from './tapElement';

export async function pressControl(role, name, tapOptions) {
  tapElement(screen.getByRole(role, { name }), tapOptions);
  await advanceTimers();
}

export function pressButton(name, tapOptions) {
  return pressControl('button', name, tapOptions);
}

export async function doubleTapButton(name) {
  const button = screen.getByRole('button', { name });
  tapElement(button);
  tapElement(button, { intervalMs: 120 });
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
