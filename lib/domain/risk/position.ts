import type { Coordinates } from './geometry';

export interface Position extends Coordinates {
  accuracyMeters: number | null;
  /** The user granted approximate location only. */
  isApproximate: boolean;
}

type AccuracyWarning = 'approximate' | 'unknownAccuracy' | 'lowAccuracy';

const MAX_RELIABLE_ACCURACY_METERS = 5000;
/** Far below the error of the bundled borders. */
const PRECISE_ACCURACY_METERS = 100;

/** Returns null for an unknown accuracy, which the platforms also report as 0 or as negative. */
export function getKnownAccuracy({ accuracyMeters }: Position): number | null {
  return accuracyMeters !== null && accuracyMeters > 0 ? accuracyMeters : null;
}

/** Returns why a result for `position` may be unreliable, or null. */
export function getAccuracyWarning(position: Position): AccuracyWarning | null {
  if (position.isApproximate) {
    return 'approximate';
  }
  const accuracyMeters = getKnownAccuracy(position);
  if (accuracyMeters === null) {
    return 'unknownAccuracy';
  }
  return accuracyMeters > MAX_RELIABLE_ACCURACY_METERS ? 'lowAccuracy' : null;
}

/** Whether a later fix can be usefully more precise. Approximate permission never gives one. */
export function isRefinable(position: Position): boolean {
  return (
    !position.isApproximate && (getKnownAccuracy(position) ?? Infinity) > PRECISE_ACCURACY_METERS
  );
}

export function isMorePrecise(first: Position, second: Position): boolean {
  return (getKnownAccuracy(first) ?? Infinity) < (getKnownAccuracy(second) ?? Infinity);
}
