import type { UseQueryResult } from '@tanstack/react-query';

import { selectBiteDetail } from '@/lib/db/biteDetailQueries';
import { selectPersons } from '@/lib/db/personQueries';
import type { BiteDetail, BiteSummary, Person } from '@/lib/domain/entities';
import { loadBiteFollowUp, loadBiteSummaries, type BiteFollowUp } from '@/lib/services/followUp';

import { useServiceQuery, useServiceSnapshot } from './useServiceQuery';

export function useBiteSummaries(): UseQueryResult<BiteSummary[]> {
  return useServiceQuery(['biteSummaries'], loadBiteSummaries);
}

/** The data is null when no bite has `biteId`. */
export function useBiteDetail(biteId: string): UseQueryResult<BiteFollowUp | null> {
  return useServiceQuery(['biteDetail', biteId], (context) => loadBiteFollowUp(context, biteId));
}

export function useBiteSnapshot(biteId: string): UseQueryResult<BiteDetail | null> {
  return useServiceSnapshot(['biteSnapshot', biteId], ({ database }) =>
    selectBiteDetail(database, biteId),
  );
}

export function usePersons(): UseQueryResult<Person[]> {
  return useServiceSnapshot(['persons'], ({ database }) => selectPersons(database));
}
