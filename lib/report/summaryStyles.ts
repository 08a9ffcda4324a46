import { REPORT_COLORS } from '@/constants/reportColors';

import { html } from './html';

const { accent, panel, paper, red, rule, textSecondary, yellow } = REPORT_COLORS;

/** The name, the findings, the body figure, the table of bites and the course. */
export const SUMMARY_STYLES = html`<style>
  .person {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    gap: 2pt 12pt;
    margin-top: 11pt;
    font-size: 10pt;
  }
  .unnamed {
    font-weight: normal;
    color: ${textSecondary};
  }

  .findings {
    margin-top: 8pt;
    padding: 1pt 11.5pt;
    border-radius: 7pt;
    background: ${panel};
  }
  .advice {
    padding: 0 10pt;
    border: 1.5pt solid;
    background: ${paper};
  }
  .advice-red {
    border-color: ${red};
  }
  .advice-yellow {
    border-color: ${yellow};
  }
  .advice-title {
    display: flex;
    align-items: center;
    gap: 8pt;
    padding: 7pt 0 6pt;
  }
  .advice-title strong {
    display: block;
  }
  .advice-title .level {
    font-size: 10.5pt;
    line-height: 18pt;
  }
  .advice-yellow .level {
    color: ${paper};
    background: ${yellow};
  }
  .finding-row {
    display: table;
    width: 100%;
    table-layout: fixed;
    font-size: 9.5pt;
  }
  * + .finding-row {
    border-top: 0.5pt solid ${rule};
  }
  .finding-row > div {
    display: table-cell;
    padding: 5pt 0;
    vertical-align: top;
  }
  .finding-label {
    width: 92pt;
  }
  .finding-label .small {
    line-height: 12pt;
  }
  .finding {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    column-gap: 7pt;
  }
  .finding + .finding,
  * + .closed-advice {
    margin-top: 3pt;
  }
  .finding strong {
    font-size: 10.5pt;
  }
  .finding-caption {
    font-size: 8.5pt;
    color: ${textSecondary};
  }

  .bite-overview {
    display: flow-root;
    margin-top: 14pt;
  }
  .body-map {
    float: left;
    width: 156pt;
  }
  .body-views {
    display: flex;
    text-align: center;
  }
  .body-view svg {
    display: block;
    width: 78pt;
    height: 160pt;
    text-anchor: middle;
  }
  .pin {
    fill: ${accent};
    stroke: ${accent};
    stroke-width: 1.6;
  }
  .marker circle {
    fill: ${accent};
    stroke: ${paper};
    stroke-width: 2;
  }
  .marker text {
    font-size: 15px;
    font-weight: bold;
    fill: ${paper};
  }
  .marker.hollow circle {
    fill: ${paper};
    stroke: ${accent};
  }
  .marker.hollow text {
    fill: ${accent};
  }
  .bite-table {
    margin-left: 168pt;
  }
  .bite-table table {
    table-layout: auto;
    overflow-wrap: normal;
  }
  .exact-spot {
    overflow-wrap: anywhere;
  }
  .number-column {
    width: 20pt;
  }
  .numeric {
    padding-right: 12pt;
    text-align: right;
  }

  .course {
    margin-top: 12pt;
  }
  .date-column {
    width: 68pt;
  }
  .skin-column {
    width: 35%;
  }
  .skin-column:last-child {
    width: 39%;
  }
  .checked-column {
    width: 44pt;
  }
  .course-symptom {
    display: flex;
    align-items: flex-start;
    gap: 3pt;
  }
  .note-row {
    break-before: avoid;
    break-inside: auto;
  }
  .note-row td {
    padding-top: 0;
    border-top: none;
  }
  .course .note-row td + td,
  .visit-row td + td {
    padding-left: 14.5pt;
  }
  .visit-row {
    font-weight: bold;
    background: ${panel};
  }
</style>`;
