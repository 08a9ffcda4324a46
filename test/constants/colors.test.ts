import { COLORS } from '@/constants/colors';
import { SEVERITY_FILLS, SEVERITY_TEXT_COLOR } from '@/constants/severityColors';
import { getContrastRatio } from '@/test/support/contrastRatio';

const TEXT_TOKENS = ['text', 'textSecondary', 'accent', 'green', 'yellow', 'red'];
const SURFACE_TOKENS = ['background', 'surface', 'surfaceRaised', 'accentSoft'];
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap((text) => SURFACE_TOKENS.map((surface) => [text, surface])),
  ...['green', 'yellow', 'red'].flatMap((level) =>
    [level, 'text', 'textSecondary'].map((text) => [text, `${level}Soft`]),
  ),
  ['onAccent', 'accent'],
  ['onAccent', 'red'],
];

describe.each(Object.entries(COLORS))('%s palette', (_, colors) => {
  it.each(TOKEN_PAIRS)('has a contrast of at least 4.5 for %s on %s', (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});

it.each(Object.entries(SEVERITY_FILLS))('severity %s has a contrast of at least 4.5', (_, fill) => {
  expect(getContrastRatio(SEVERITY_TEXT_COLOR, fill)).toBeGreaterThanOrEqual(4.5);
});
