import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, StyleSheet } from 'react-native';

import { MaxFontScaleContext, Text } from '@/components/ui/Text';

const LABEL = 'Day 5';

function getLineHeight() {
  return StyleSheet.flatten(screen.getByText(LABEL).props.style).lineHeight;
}

describe('Text', () => {
  it('inherits the font scale limit of MaxFontScaleContext', () => {
    render(
      <MaxFontScaleContext value={1.4}>
        <Text>{LABEL}</Text>
      </MaxFontScaleContext>,
    );

    expect(screen.getByText(LABEL)).toHaveProp('maxFontSizeMultiplier', 1.4);
  });

  it('keeps lineHeight below the font scale limit', () => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);

    render(<Text variant="hero">{LABEL}</Text>);

    expect(getLineHeight()).toBe(74);
  });

  it('omits lineHeight above the font scale limit on Android only', () => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2);

    render(<Text variant="hero">{LABEL}</Text>);

    expect(getLineHeight()).toBe(Platform.select({ ios: 74, android: undefined }));
  });
});
