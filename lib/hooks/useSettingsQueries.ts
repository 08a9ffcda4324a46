import type { UseQueryResult } from '@tanstack/react-query';

import { selectRecordCounts, type RecordCounts } from '@/lib/db/journalQueries';
import { selectDefaultPersonName } from '@/lib/db/personQueries';
import { selectSettings } from '@/lib/db/settingQueries';
import type { Settings } from '@/lib/domain/settings';

import { useServiceQuery } from './useServiceQuery';

export function useSettings(): UseQueryResult<Settings & { defaultPersonName: string }> {
  return useServiceQuery(['settings'], ({ database }) => ({
    ...selectSettings(database),
    defaultPersonName: selectDefaultPersonName(database),
  }));
}

export function useRecordCounts(): UseQueryResult<RecordCounts> {
  return useServiceQuery(['recordCounts'], ({ database }) => selectRecordCounts(database));
}
