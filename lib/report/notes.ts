import { getBiteTime } from '@/lib/domain/biteTimes';
import type { BiteDetail } from '@/lib/domain/entities';

import { renderDayAndDate, renderHeadedBlocks } from './fragments';
import { html, type Html } from './html';
import type { ReportContext } from './reportData';

/** The bite's own note, then those of its check-ins. */
export function renderNotes(context: ReportContext, bite: BiteDetail): Html | null {
  const blocks = [{ ...getBiteTime(bite), note: bite.note }, ...bite.checkIns]
    .filter(({ note }) => note !== '')
    .map(
      ({ note, ...time }) =>
        html`<div class="note">
          <p class="note-date">${renderDayAndDate(context, bite, time)}</p>
          <p class="note-text">${note}</p>
        </div>`,
    );
  return blocks.length > 0 ? renderHeadedBlocks(context.t('report.notes'), blocks) : null;
}
