import { getGridLayout } from '@/components/symptoms/gridLayout';

/** Of the stacked grid on a screen of 320 points. */
const VIEWPORT_WIDTH = 264;

it('shows four columns at a font scale of 2', () => {
  expect(getGridLayout(VIEWPORT_WIDTH, 2, true).visibleColumnCount).toBe(4);
});

it('widens the columns so that none is clipped', () => {
  expect(getGridLayout(150, 1, false).columnWidth).toBe(50);
});

it('uses the minimum column width before the first layout', () => {
  expect(getGridLayout(0, 1, false).columnWidth).toBe(44);
});
