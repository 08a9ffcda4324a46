import type { ColorToken } from '@/constants/colors';

export type Tone = 'neutral' | 'accent' | 'green' | 'yellow' | 'red';

export const TONE_COLORS: Record<Tone, { fill: ColorToken; content: ColorToken }> = {
  neutral: { fill: 'surfaceRaised', content: 'textSecondary' },
  accent: { fill: 'accentSoft', content: 'accent' },
  green: { fill: 'greenSoft', content: 'green' },
  yellow: { fill: 'yellowSoft', content: 'yellow' },
  red: { fill: 'redSoft', content: 'red' },
};
