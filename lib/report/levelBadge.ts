import type { Level } from '@/lib/domain/entities';

import { html, type Html } from './html';
import type { ReportContext } from './reportContext';

/** A check mark, an eye and a warning triangle, as on screen. Their shapes differ in greyscale too. */
const SYMBOL_PATHS: Record<Level, string> = {
  green: 'M8 1a7 7 0 1 0 0 14A7 7 0 0 0 8 1ZM4.2 8.4l1.1-1.1L7 9l3.7-3.9 1.1 1.1L7 11.3Z',
  yellow:
    'M0 8Q3 2.8 8 2.8T16 8Q13 13.2 8 13.2T0 8ZM8 4.8a3.2 3.2 0 1 0 0 6.4 3.2 3.2 0 0 0 0-6.4ZM8 6.3a1.7 1.7 0 1 0 0 3.4 1.7 1.7 0 0 0 0-3.4Z',
  red: 'M7 1.8Q8 .2 9 1.8L15.4 13Q16.2 14.6 14.4 14.6H1.6Q-.2 14.6.6 13ZM7.1 5.2l.2 4.8h1.4l.2-4.8ZM8 11a1 1 0 1 0 0 2 1 1 0 0 0 0-2Z',
};

export function renderBadge(level: Level, label: string): Html {
  return html`<span class="level level-${level}">
    <svg viewBox="0 0 16 16"><path d="${SYMBOL_PATHS[level]}" /></svg>
    ${label}
  </span>`;
}

export function renderLevelBadge({ t }: ReportContext, level: Level): Html {
  return renderBadge(level, t(`terms.levels.${level}`));
}
