import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/lib/theme/theme';

/** Returns the `refreshControl` of a list. It spins for a pull, not for a background refetch. */
export function useRefreshControl(refresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (!refresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void refresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.textTertiary}
      colors={[colors.positive]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
