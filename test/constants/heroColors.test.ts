import { COLORS } from '@/constants/colors';
import { HERO_COLORS } from '@/constants/heroColors';

/** Relative luminance of a #RRGGBB colour, as WCAG 2 defines it. */
function getLuminance(color: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(['light', 'dark'] as const)('hero colours of the %s theme', (colorScheme) => {
  describe.each(Object.entries(HERO_COLORS[colorScheme]))('%s', (_dayPeriod, heroColors) => {
    it.each(['skyTop', 'skyMiddle', 'horizon', 'hills'] as const)(
      'keeps a text contrast of 4.5:1 on %s',
      (layer) => {
        expect(
          getContrastRatio(COLORS[colorScheme].text, heroColors[layer]),
        ).toBeGreaterThanOrEqual(4.5);
      },
    );
  });
});
