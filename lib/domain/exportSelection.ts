import { getBiteTime } from './biteTimes';
import type { BiteSummary } from './entities';
import { getWallClock } from './recordedTime';

export const EXPORT_SCOPES = ['bite', 'person', 'all'] as const;

/** The choices of the Export screen. */
export interface ExportChoices {
  scope: (typeof EXPORT_SCOPES)[number];
  biteId: string;
  /** Null for the unnamed person. */
  personId: string | null;
  /** Null for all years. */
  year: number | null;
}

export interface ExportSelection {
  selectedBites: BiteSummary[];
  /** The years of the bites in the scope, newest first. */
  years: number[];
  /** Null unless the scope spans several years, among them the chosen one. */
  appliedYear: number | null;
}

function getBiteYear(bite: BiteSummary): number {
  return getWallClock(getBiteTime(bite)).getFullYear();
}

function isInScope(bite: BiteSummary, { scope, biteId, personId }: ExportChoices): boolean {
  switch (scope) {
    case 'bite':
      return bite.id === biteId;
    case 'person':
      return bite.personId === personId;
    case 'all':
      return true;
  }
}

export function resolveExportSelection(
  bites: BiteSummary[],
  choices: ExportChoices,
): ExportSelection {
  const scopeBites = bites.filter((bite) => isInScope(bite, choices));
  const years = [...new Set(scopeBites.map(getBiteYear))].sort((first, second) => second - first);
  const yearBites = scopeBites.filter((bite) => getBiteYear(bite) === choices.year);
  return years.length > 1 && yearBites.length > 0
    ? { selectedBites: yearBites, years, appliedYear: choices.year }
    : { selectedBites: scopeBites, years, appliedYear: null };
}
