import { COLORS } from '@/constants/colors';
import { HERO_COLORS } from '@/constants/heroColors';
import { getContrastRatio } from '@/test/support/contrastRatio';

describe.each(['light', 'dark'])('hero colours of the %s theme', (colorScheme) => {
  describe.each(Object.entries(HERO_COLORS[colorScheme]))('%s', (_dayPeriod, heroColors) => {
    it.each(['skyTop', 'skyMiddle', 'horizon', 'hills'])(
      'keeps a text contrast of 4.5:1 on %s',
      (layer) => {
        expect(
          getContrastRatio(COLORS[colorScheme].text, heroColors[layer]),
        ).toBeGreaterThanOrEqual(4.5);
      },
    );
  });
});
