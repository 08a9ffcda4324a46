import { eq } from 'drizzle-orm';

import type { Database } from './database';
import { analysisTable } from './schema';

export function deleteAnalysisRow(database: Database, analysisId: string): void {
  database.delete(analysisTable).where(eq(analysisTable.id, analysisId)).run();
}
