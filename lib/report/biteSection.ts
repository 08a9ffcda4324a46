import type { ReportBite } from '@/lib/domain/personReport';

import { formatSectionTitle } from './biteNumbers';
import { renderCheckInTable } from './checkInTable';
import { renderFields } from './fields';
import { joinParts, renderNote } from './fragments';
import { html, type Html } from './html';
import { renderPhotos } from './photos';
import type { ReportContext } from './reportContext';

/** WebKit prints no page footer, so a heading has the name, and among several the disclaimer. */
export function renderBiteSection(context: ReportContext, bite: ReportBite): Html {
  const { t, person, hasSeveralSections } = context;
  const note =
    bite.note !== '' &&
    html`<div class="bite-note">
      <p class="small">${t('terms.note')}</p>
      ${renderNote(bite.note)}
    </div>`;
  return html`<article>
    <div class="unbreakable">
      <div class="bite-heading">
        <h3>${formatSectionTitle(context, bite)}</h3>
        <p class="small">
          ${joinParts([person?.name, hasSeveralSections && t('report.disclaimer')])}
        </p>
      </div>
      ${renderFields(context, bite)} ${renderCheckInTable(context, bite)}
    </div>
    ${note} ${renderPhotos(context, bite)}
  </article>`;
}
