import { COLORS } from './colors';

const { light } = COLORS;

/** The light theme on white paper. Rules are darker than on screen, so that a photocopy keeps them. */
export const REPORT_COLORS = {
  paper: light.surface,
  panel: light.background,
  rule: '#D3C5B2',
  text: light.text,
  textSecondary: light.textSecondary,
  accent: light.accent,
  green: light.green,
  yellow: light.yellow,
  yellowSoft: light.yellowSoft,
  red: light.red,
} as const;
