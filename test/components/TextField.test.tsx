import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';

import { MaxFontScaleContext } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';

jest.useFakeTimers();

function fireInputEvent(eventName) {
  fireEvent(screen.getByLabelText('Note'), eventName);
  act(() => jest.runOnlyPendingTimers());
}

function getFocusBorderOpacity() {
  return getAnimatedStyle(screen.getByTestId('focus-border')).opacity;
}

describe('TextField', () => {
  it('shows the focus border while focused', () => {
    render(<TextField label="Note" />);

    fireInputEvent('focus');

    expect(getFocusBorderOpacity()).toBe(1);
  });

  it('hides the focus border on blur', () => {
    render(<TextField label="Note" />);
    fireInputEvent('focus');

    fireInputEvent('blur');

    expect(getFocusBorderOpacity()).toBe(0);
  });

  it('inherits the font scale limit of MaxFontScaleContext', () => {
    render(
      <MaxFontScaleContext value={1.4}>
        <TextField label="Note" />
      </MaxFontScaleContext>,
    );

    expect(screen.getByLabelText('Note')).toHaveProp('maxFontSizeMultiplier', 1.4);
  });

  it('causes no React commit on focus or blur', () => {
    const onRender = jest.fn();
    render(
      <Profiler id="field" onRender={onRender}>
        <TextField label="Note" />
      </Profiler>,
    );
    onRender.mockClear();

    fireInputEvent('focus');
    fireInputEvent('blur');

    expect(onRender).not.toHaveBeenCalled();
  });
});
