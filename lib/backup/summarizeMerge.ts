import type { JournalRecords } from '@/lib/db/journalRecordQueries';
import { getBiteTime } from '@/lib/domain/biteTimes';
import type { BiteSummary } from '@/lib/domain/entities';
import { getPhotoTime } from '@/lib/domain/photo';
import { recordTime, type RecordedTime } from '@/lib/domain/recordedTime';

import { countChanges, type ChangeCounts } from './countChanges';
import { shouldRestoreSettings, type MergeResult } from './mergeJournals';

/** Identifies a bite, or one of its images, to the user. */
export interface RecordLabel extends Pick<
  BiteSummary,
  'id' | 'bodySite' | 'bodySide' | 'personName'
> {
  time: RecordedTime;
}

/** The images of a backup that the phone lacks. */
export interface MissingImages {
  /** The backup has an intact file. */
  copiedIds: Set<string>;
  /** The backup's file is damaged or absent. */
  lostIds: Set<string>;
}

export interface MergeSummary {
  counts: ChangeCounts;
  addedBites: RecordLabel[];
  earlierTimeBites: RecordLabel[];
  lostImages: RecordLabel[];
  includesSettings: boolean;
}

export function summarizeMerge(
  stored: JournalRecords,
  backup: JournalRecords,
  mergeResult: MergeResult,
  { copiedIds, lostIds }: MissingImages,
): MergeSummary {
  const { records, personsById, earlierTimeBites } = mergeResult;
  const bitesById = new Map(records.bites.map((bite) => [bite.id, bite]));
  const storedBiteIds = new Set(stored.bites.map(({ id }) => id));

  function createLabels(
    items: { id: string; biteId: string | null; time: RecordedTime }[],
  ): RecordLabel[] {
    return items.flatMap(({ id, biteId, time }) => {
      const bite = bitesById.get(biteId ?? '');
      if (!bite) {
        return [];
      }
      const personName = personsById.get(bite.personId)?.name ?? null;
      return { id, time, personName, bodySite: bite.bodySite, bodySide: bite.bodySide };
    });
  }

  function createBiteLabels(bites: JournalRecords['bites']): RecordLabel[] {
    return createLabels(
      bites.map((bite) => ({ id: bite.id, biteId: bite.id, time: getBiteTime(bite) })),
    );
  }

  const images = [
    ...backup.photos.map((photo) => ({ ...photo, time: getPhotoTime(photo) })),
    ...backup.analyses.map((analysis) => ({ ...analysis, time: recordTime(analysis) })),
  ];
  return {
    counts: countChanges(stored, mergeResult, copiedIds),
    addedBites: createBiteLabels(records.bites.filter(({ id }) => !storedBiteIds.has(id))),
    earlierTimeBites: createBiteLabels(earlierTimeBites),
    lostImages: createLabels(images.filter(({ id }) => lostIds.has(id))),
    includesSettings: shouldRestoreSettings(stored),
  };
}
