import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';

import { MissingRecordState } from './MissingRecordState';
import { ReadErrorState } from './ReadErrorState';

interface QueryScreenProps<Data> {
  title: string;
  /** Null data means that the record is missing. */
  query: UseQueryResult<Data | null>;
  children: (data: Data) => ReactElement;
}

/** Renders the screen from `children` once `query` has data, and its other states until then. */
export function QueryScreen<Data>({
  title,
  query,
  children,
}: QueryScreenProps<Data>): ReactElement {
  if (query.isSuccess && query.data !== null) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      {query.isPending && <LoadingState />}
      {query.isError && <ReadErrorState error={query.error} />}
      {query.isSuccess && <MissingRecordState />}
    </Screen>
  );
}
