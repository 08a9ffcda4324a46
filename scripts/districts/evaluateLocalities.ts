// Runs the app's search on the `query` column, and writes one result per row in input order.
import { z } from 'zod';

import { getPlaceIndex } from '@/lib/domain/risk/placeIndex';
import { searchPlaces } from '@/lib/domain/risk/placeSearch';

import { readCsvRows } from './readCsvRows';
import { runEvaluation } from './runEvaluation';

const RESULT_COUNT = 5;

function listDistrictKeys(query: string): string[] {
  const { matches, suggestions } = searchPlaces(getPlaceIndex(), query);
  return [...matches, ...suggestions].slice(0, RESULT_COUNT).map(({ district }) => district.id);
}

runEvaluation('evaluate:localities', 'QUERIES.csv', (queriesPath) => [
  ['query', 'district_keys'],
  ...readCsvRows(queriesPath, ['query'], z.object({ query: z.string() })).map(({ query }) => [
    query,
    listDistrictKeys(query).join(' '),
  ]),
]);
