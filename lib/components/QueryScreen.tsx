import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { OfflineBanner } from './OfflineBanner';
import { QueryState } from './QueryState';
import { ScrollScreen } from './ScrollScreen';
import { StackHeader } from './StackHeader';

interface QueryScreenProps<Data> extends ComponentProps<typeof QueryState<Data>> {
  title?: string;
  query: UseQueryResult<Data>;
  actions?: ReactNode;
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A scrolling stack screen that shows one query, with its states and pull to refresh. */
export function QueryScreen<Data>({
  title,
  actions,
  footer,
  contentStyle,
  ...stateProps
}: QueryScreenProps<Data>) {
  const { query } = stateProps;
  const header = (
    <>
      <StackHeader title={title} actions={actions} />
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
    </>
  );
  return (
    <ScrollScreen
      header={header}
      footer={footer}
      contentStyle={contentStyle}
      onRefresh={query.refetch}
    >
      <QueryState {...stateProps} />
    </ScrollScreen>
  );
}
