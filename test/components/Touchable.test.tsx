import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { ControlLockContext } from '@/components/ui/ControlLockContext';
import { Touchable } from '@/components/ui/Touchable';
import { tapElement } from '@/test/support/tapElement';

const onPress = jest.fn();

function tapButton(tapOptions) {
  tapElement(screen.getByRole('button'), tapOptions);
}

beforeEach(() => onPress.mockClear());

describe('after a tap on a control', () => {
  beforeEach(() => {
    render(<Touchable key="first" aria-label="Next" onPress={jest.fn()} />, { wrapper: View });
    tapButton();
  });

  it.each([120, 400])('a control in its position ignores a tap after %i ms', (intervalMs) => {
    screen.rerender(<Touchable key="second" aria-label="Next" onPress={onPress} />);

    tapButton({ intervalMs, pageY: 12 });

    expect(onPress).not.toHaveBeenCalled();
  });

  it('a control in an iOS modal ignores a tap at the same screen position', () => {
    screen.rerender(<Touchable key="second" aria-label="Next" onPress={onPress} />);

    tapButton({ intervalMs: 120, pageY: -57, screenY: 0 });

    expect(onPress).not.toHaveBeenCalled();
  });

  it.each([
    ['after 500 ms', { intervalMs: 500 }],
    ['44 points away', { intervalMs: 120, pageY: 44 }],
    ['without a position', { intervalMs: 120, pageY: NaN }],
  ])('another control accepts a tap %s', (_, tapOptions) => {
    screen.rerender(<Touchable key="second" aria-label="Next" onPress={onPress} />);

    tapButton(tapOptions);

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('the same control accepts an immediate repeat', () => {
    screen.rerender(<Touchable key="first" aria-label="Next" onPress={onPress} />);

    tapButton({ intervalMs: 120 });

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('the same control ignores an immediate repeat once its label has changed', () => {
    screen.rerender(<Touchable key="first" aria-label="Finish" onPress={onPress} />);

    tapButton({ intervalMs: 120 });

    expect(onPress).not.toHaveBeenCalled();
  });
});

it('a locked control is disabled', () => {
  render(
    <ControlLockContext value>
      <Touchable onPress={onPress} />
    </ControlLockContext>,
  );

  expect(screen.getByRole('button')).toBeDisabled();
});
