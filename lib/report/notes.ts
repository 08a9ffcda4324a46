import type { BiteDetail } from '@/lib/domain/entities';

import { renderDayAndDate, renderHeadedBlocks } from './fragments';
import { html, type Html } from './html';
import type { ReportContext } from './reportData';

/** The bite's own note, then those of its check-ins. */
export function renderNotes(context: ReportContext, bite: BiteDetail): Html | null {
  const blocks = [{ at: bite.bittenAt, note: bite.note }, ...bite.checkIns]
    .filter(({ note }) => note !== '')
    .map(
      ({ at, note }) =>
        html`<div class="note">
          <p class="note-date">${renderDayAndDate(context, bite, at)}</p>
          <p class="note-text">${note}</p>
        </div>`,
    );
  return blocks.length > 0 ? renderHeadedBlocks(context.t('report.notes'), blocks) : null;
}
