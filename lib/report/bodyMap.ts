import { FIGURE_VIEW_BOX } from '@/constants/bodyFigure';
import type { BodyMarker } from '@/lib/domain/bodyMarkers';
import { getSideSign } from '@/lib/domain/bodyPin';
import { BODY_SIDES, BODY_VIEWS, type BodyPin, type BodyView } from '@/lib/domain/entities';
import { UNNAMED_PERSON_KEY } from '@/lib/domain/personSchema';
import { listReportMarkers, PRINTED_MARKER_RADIUS } from '@/lib/domain/reportMarkers';

import { renderBodyDrawing } from './bodyDrawing';
import { joinParts, renderLegend } from './fragments';
import { html, type Html } from './html';
import type { ReportContext } from './reportContext';

function renderPin({ x, y }: BodyPin): Html {
  return html`<circle class="pin" cx="${x}" cy="${y}" r="2.5" />`;
}

function renderLeaderLine({ x, y, label }: BodyMarker): Html {
  return html`<line class="pin" x1="${x}" y1="${y}" x2="${label.x}" y2="${label.y}" />`;
}

function renderMarker({ label, number, isExact }: BodyMarker): Html {
  return html`<g
    class="marker ${!isExact && 'hollow'}"
    transform="translate(${label.x} ${label.y})"
  >
    <circle r="${PRINTED_MARKER_RADIUS}" />
    <text y="5.3">${number}</text>
  </g>`;
}

function renderView(
  { t, person, bites }: ReportContext,
  view: BodyView,
  allMarkers: BodyMarker[],
): Html {
  const markers = allMarkers.filter((marker) => marker.view === view);
  // A bite without a marker still shows its pin.
  const pins = [...bites.flatMap(({ bodyPin }) => bodyPin ?? []), ...markers].filter(
    (pin) => pin.view === view,
  );
  const drawing = renderBodyDrawing(view, `${view}-${person?.id ?? UNNAMED_PERSON_KEY}`);
  const [leftEdgeLabel, rightEdgeLabel] = [...BODY_SIDES]
    .sort((first, second) => getSideSign(first, view) - getSideSign(second, view))
    .map((side) => t(`report.figure.sides.${side}`));
  return html`<div class="body-view">
    <svg viewBox="${FIGURE_VIEW_BOX}">
      ${[drawing, pins.map(renderPin), markers.map(renderLeaderLine), markers.map(renderMarker)]}
    </svg>
    <p class="small">
      ${joinParts([leftEdgeLabel, t(`report.figure.views.${view}`), rightEdgeLabel])}
    </p>
  </div>`;
}

/** The front and back of the body, with a numbered marker for each bite. */
export function renderBodyMap(context: ReportContext): Html {
  const { t, bites } = context;
  const markers = listReportMarkers(bites);
  const markedCount = new Set(markers.map(({ number }) => number)).size;
  const legend = [
    markers.some(({ isExact }) => !isExact) && t('report.figure.hollow'),
    markers.length > markedCount && t('report.figure.bothSides'),
    bites.length > markedCount &&
      t('report.figure.unmarked', { count: bites.length - markedCount }),
  ];
  return html`<div class="body-map unbreakable">
    <div class="body-views">${BODY_VIEWS.map((view) => renderView(context, view, markers))}</div>
    ${renderLegend(legend)}
  </div>`;
}
