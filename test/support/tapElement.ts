import { fireEvent } from '@testing-library/react-native';

const DELIBERATE_INTERVAL_MS = 1000;

let timeStamp = 0;

/** Presses `element` at the position `pageY`, `intervalMs` after the previous press. */
export function tapElement(
  element,
  { intervalMs = DELIBERATE_INTERVAL_MS, pageY = 0, screenY } = {},
) {
  timeStamp += intervalMs;
  fireEvent.press(element, { timeStamp, nativeEvent: { pageX: 0, pageY, screenY } });
}
