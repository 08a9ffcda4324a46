import { deleteAnalysisRow } from '@/lib/db/analysisQueries';
import { insertRows } from '@/lib/db/insertRows';
import { analysisTable } from '@/lib/db/schema';
import type { Analysis } from '@/lib/domain/entities';
import type { DraftAnalysis } from '@/lib/domain/photo';
import { recordTime } from '@/lib/domain/recordedTime';

import { deleteStoredFiles, storeImages, type StoredImage } from './imageFiles';
import type { ServiceContext } from './serviceContext';

export function insertAnalyses(
  { database, getCurrentTime }: ServiceContext,
  images: StoredImage<DraftAnalysis & { biteId: string }>[],
): void {
  const now = getCurrentTime();
  const analyses = images.map(({ id, path, draft }) => ({
    id,
    biteId: draft.biteId,
    imageUri: path,
    label: draft.label,
    confidence: draft.confidence,
    modelVersion: draft.modelVersion,
    isSizeAnswered: draft.isSizeAnswered,
    ...recordTime(now),
    updatedAt: now.toISOString(),
  }));
  insertRows(database, analysisTable, analyses);
}

/** The image gets no photo row, so it does not count towards the bite's photo limit. */
export async function attachAnalysis(
  context: ServiceContext,
  biteId: string,
  analysis: DraftAnalysis,
): Promise<void> {
  await storeImages(context, [{ ...analysis, biteId }], (images) =>
    insertAnalyses(context, images),
  );
}

export async function deleteAnalysis(context: ServiceContext, analysis: Analysis): Promise<void> {
  deleteAnalysisRow(context.database, analysis.id);
  await deleteStoredFiles(context, [analysis.imageUri]);
}
