import type { BiteDetail } from '@/lib/domain/entities';

import { formatDay, renderHeadedBlocks } from './fragments';
import { html, type Html } from './html';
import type { ReportContext } from './reportData';

interface Note {
  title: string;
  at: string;
  text: string;
}

function renderNote({ formatMediumDate }: ReportContext, { title, at, text }: Note): Html {
  return html`<div class="note unbreakable">
    <p class="note-date">
      <strong>${title}</strong> <span class="secondary">${formatMediumDate(at)}</span>
    </p>
    <p class="note-text">${text}</p>
  </div>`;
}

export function renderNotes(context: ReportContext, bite: BiteDetail): Html | null {
  const { t } = context;
  const notes: Note[] = [
    { title: formatDay(context, bite, bite.bittenAt), at: bite.bittenAt, text: bite.note },
    ...bite.checkIns.map(({ at, note }) => ({
      title: formatDay(context, bite, at),
      at,
      text: note,
    })),
  ].filter(({ text }) => text !== '');
  if (notes.length === 0) {
    return null;
  }
  return renderHeadedBlocks(
    t('report.notes'),
    notes.map((note) => renderNote(context, note)),
  );
}
