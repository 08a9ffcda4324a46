import { screen } from '@testing-library/react-native';

/** Returns the accessibility labels that match `pattern`, in screen order. */
export function listLabels(pattern) {
  return screen
    .getAllByLabelText(pattern)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}
