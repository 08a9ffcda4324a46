import { listBodyMarkers, type BodyMarker } from './bodyMarkers';
import { sortBitesBySymptoms, type ReportBite } from './personReport';

/** More markers would cover the figure. */
const MAX_MARKED_BITE_COUNT = 30;
/** In figure coordinates. Paper allows a smaller marker than the screen. */
export const PRINTED_MARKER_RADIUS = 13;
/** In figure coordinates. A label that is further from its pin reads as another body site. */
const MAX_LEADER_LINE_LENGTH = 55;

/** A label is legible when it is near its pin and overlaps no other label. */
function isLegible(marker: BodyMarker, markers: BodyMarker[]): boolean {
  const { view, label } = marker;
  function getDistance({ x, y }: BodyMarker['label']): number {
    return Math.hypot(label.x - x, label.y - y);
  }

  return (
    getDistance(marker) <= MAX_LEADER_LINE_LENGTH &&
    markers
      .filter((other) => other !== marker && other.view === view)
      .every((other) => getDistance(other.label) >= 2 * PRINTED_MARKER_RADIUS)
  );
}

/** Bites with symptoms come first, so that they keep their markers where the figure is crowded. */
function selectMarkedBites(bites: ReportBite[]): ReportBite[] {
  const markedBites: ReportBite[] = [];
  for (const bite of sortBitesBySymptoms(bites).slice(0, MAX_MARKED_BITE_COUNT)) {
    const markers = listBodyMarkers([...markedBites, bite]);
    if (markers.every((marker) => isLegible(marker, markers))) {
      markedBites.push(bite);
    }
  }
  return markedBites;
}

/** Each marker has the `number` of its bite. */
export function listReportMarkers(bites: ReportBite[]): BodyMarker[] {
  const markedBites = selectMarkedBites(bites);
  const markers = listBodyMarkers(markedBites);
  return markedBites.flatMap(({ number }, index) =>
    markers
      .filter((marker) => marker.number === index + 1)
      .map((marker) => ({ ...marker, number })),
  );
}
