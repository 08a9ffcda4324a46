import { REPORT_COLORS } from '@/constants/reportColors';

import { html } from './html';

const { accent, green, panel, paper, red, rule, text, yellow, yellowSoft } = REPORT_COLORS;

/** The summary, levels, symptoms, fields, photos and notes. */
export const SECTION_STYLES = html`<style>
  .summary {
    margin-top: 8pt;
    border: 0.75pt solid ${rule};
    border-radius: 8pt;
    overflow: hidden;
  }
  .summary-row,
  .fields {
    display: table;
    width: 100%;
    table-layout: fixed;
  }
  .summary-row > div {
    display: table-cell;
    padding: 7pt 11pt;
  }
  .summary-row > div + div {
    border-left: 0.75pt solid ${rule};
  }
  .facts {
    border-bottom: 0.75pt solid ${rule};
    background: ${panel};
  }
  .fact {
    width: 25%;
  }
  .fact-value {
    font-size: 16pt;
    font-weight: bold;
  }
  .fact-absent {
    margin-top: 5pt;
  }
  .risk-district {
    margin-top: 1pt;
    font-weight: bold;
  }
  .risk-status {
    font-size: 9pt;
  }
  .status-level {
    margin: 3pt 0 4pt;
    line-height: 15pt;
  }
  .status-date {
    display: inline-block;
  }
  .status .level {
    margin-right: 3pt;
    vertical-align: baseline;
  }
  .status .symptoms {
    font-weight: bold;
  }

  .level {
    display: inline-block;
    padding: 0 6pt 0 4.5pt;
    border-radius: 7pt;
    font-size: 8.5pt;
    font-weight: bold;
    line-height: 13.5pt;
    vertical-align: top;
    white-space: nowrap;
  }
  .level svg {
    width: 9pt;
    height: 9pt;
    vertical-align: -1.5pt;
    fill: currentColor;
    fill-rule: evenodd;
  }
  .level-green {
    color: ${green};
  }
  .level-yellow {
    color: ${yellow};
    background: ${yellowSoft};
  }
  .level-red {
    color: ${paper};
    background: ${red};
  }
  .level-date {
    padding-left: 16pt;
  }

  .symptoms {
    list-style: none;
  }
  .symptoms li {
    padding-left: 24pt;
  }
  .severity {
    display: inline-block;
    width: 24pt;
    margin-left: -24pt;
  }
  .severity i {
    display: inline-block;
    width: 5.25pt;
    height: 5.25pt;
    margin-right: 1.5pt;
    border: 0.75pt solid ${text};
    border-radius: 50%;
  }
  .severity .filled {
    background: ${text};
  }
  .diameter {
    font-weight: bold;
    margin-bottom: -1.5pt;
  }
  .diameter-bar {
    border-top: 2.25pt solid ${accent};
  }

  .fields > div {
    display: table-cell;
    padding: 7pt 0 0 12pt;
  }

  .photo-row {
    display: flex;
    padding-top: 7pt;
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
  .day-date {
    display: inline-block;
  }
  .day-number {
    margin-right: 3pt;
  }

  .note {
    position: relative;
    margin-top: 4pt;
  }
  .note-date {
    position: absolute;
    width: 124pt;
  }
  .note-text {
    margin-left: 130pt;
    white-space: pre-wrap;
  }
</style>`;
