import { useLingui } from '@lingui/react/macro';
import { isSameDay } from 'date-fns/isSameDay';
import { View } from 'react-native';

import { useIsOnline } from '@/lib/api/use-is-online';
import { formatDateTime, formatTime } from '@/lib/format/dates';
import { useCurrentTime } from '@/lib/format/use-current-time';
import { createThemedStyles } from '@/lib/theme/theme';
import { GUTTER, spacing } from '@/lib/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

interface OfflineBannerProps {
  /** The `dataUpdatedAt` of the screen's main query; 0 or undefined when nothing is cached. */
  updatedAt?: number;
}

/** Shows while the phone has no network or the server is unreachable. */
export function OfflineBanner({ updatedAt }: OfflineBannerProps) {
  return useIsOnline() ? null : <BannerContent updatedAt={updatedAt} />;
}

function BannerContent({ updatedAt }: OfflineBannerProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const now = useCurrentTime();

  function getMessage() {
    if (!updatedAt) {
      return t`Sin conexión`;
    }
    const time = isSameDay(updatedAt, now) ? formatTime(updatedAt) : formatDateTime(updatedAt, now);
    return t`Sin conexión · actualizado ${time}`;
  }

  return (
    <View accessible role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="wifi-off" size={15} color="onInverseSurface" />
      <Text variant="label" color="onInverseSurface" style={styles.message}>
        {getMessage()}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm,
    backgroundColor: colors.inverseSurface,
  },
  message: { flexShrink: 1 },
}));
