import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';

import { OfflineBanner } from './OfflineBanner';
import { QueryState } from './QueryState';
import { ScrollScreen } from './ScrollScreen';
import { StackHeader } from './StackHeader';

interface QueryScreenProps<Data> extends ComponentProps<typeof QueryState<Data>> {
  title?: string;
  query: UseQueryResult<Data>;
  footer?: ReactNode;
}

/** A scrolling stack screen that shows one query, with its states and pull to refresh. */
export function QueryScreen<Data>({ title, footer, ...stateProps }: QueryScreenProps<Data>) {
  const { query } = stateProps;
  const header = (
    <>
      <StackHeader title={title} />
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
    </>
  );
  return (
    <ScrollScreen header={header} footer={footer} onRefresh={query.refetch}>
      <QueryState {...stateProps} />
    </ScrollScreen>
  );
}
