import { REPORT_COLORS } from '@/constants/reportColors';

import { html } from './html';

const { accent, panel, text } = REPORT_COLORS;

/** The section of a bite: its heading, fields, check-ins, note and photos. */
export const BITE_STYLES = html`<style>
  article {
    margin-top: 15pt;
  }
  .bite-heading {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    justify-content: space-between;
    column-gap: 12pt;
    padding-bottom: 2pt;
    border-bottom: 0.75pt solid ${text};
  }
  .fields {
    display: flex;
    flex-wrap: wrap;
    gap: 2pt 20pt;
    padding: 3.75pt 0 2.25pt;
    line-height: 11.25pt;
  }

  .day-column {
    width: 42pt;
  }
  .time-column {
    width: 128pt;
  }
  .diameter-bar {
    float: right;
    width: 48pt;
    margin-left: 6pt;
  }
  .diameter-bar i {
    display: block;
    margin-top: 4.5pt;
    border-top: 3.75pt solid ${accent};
  }

  .bite-note {
    position: relative;
    margin-top: 6pt;
  }
  .bite-note .small {
    position: absolute;
    line-height: 12pt;
  }
  .bite-note .note {
    margin-left: 42pt;
  }

  .photo-title {
    padding: 7pt 0 2pt;
  }
  .photo-row {
    display: flex;
  }
  img {
    display: block;
    width: 100%;
    background: ${panel};
    border-radius: 4pt;
    object-fit: contain;
  }
  figcaption {
    margin-top: 3pt;
    font-size: 8.5pt;
  }
  figcaption strong {
    margin-right: 2pt;
  }
</style>`;
