import { type ReactElement, useEffect, useRef } from 'react';
import {
  FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
} from 'react-native';

import { GUTTER, spacing } from '@/lib/theme/tokens';

import type { Exchange } from './exchange';

const FOLLOW_DISTANCE = 48;

interface ExchangeListProps {
  exchanges: Exchange[];
  renderExchange: (exchange: Exchange) => ReactElement;
  footer: ReactElement | null;
}

/** Follows the end of the conversation as it grows, unless the reader has scrolled away. */
export function ExchangeList({ exchanges, renderExchange, footer }: ExchangeListProps) {
  const listRef = useRef<FlatList<Exchange>>(null);
  const isFollowing = useRef(true);
  const contentHeight = useRef(0);

  useEffect(() => {
    isFollowing.current = true;
  }, [exchanges.length]);

  function followEnd() {
    if (isFollowing.current) {
      listRef.current?.scrollToOffset({ offset: contentHeight.current, animated: false });
    }
  }

  function updateFollowing({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    isFollowing.current = distanceToEnd < FOLLOW_DISTANCE;
  }

  return (
    <FlatList
      ref={listRef}
      data={exchanges}
      keyExtractor={(exchange) => exchange.id}
      renderItem={({ item }) => renderExchange(item)}
      ListFooterComponent={footer}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={followEnd}
      onContentSizeChange={(_width, height) => {
        contentHeight.current = height;
        followEnd();
      }}
      onScrollBeginDrag={() => {
        isFollowing.current = false;
      }}
      onScrollEndDrag={updateFollowing}
      onMomentumScrollEnd={updateFollowing}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
});
