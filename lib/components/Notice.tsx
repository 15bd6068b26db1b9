import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { useIosAnnouncement } from './live-region';
import { Text } from './Text';

const TONES = {
  info: { icon: 'info', color: 'textSecondary' },
  success: { icon: 'check-circle', color: 'positive' },
  warning: { icon: 'alert-triangle', color: 'premium' },
  error: { icon: 'alert-circle', color: 'negative' },
} as const;

interface NoticeProps {
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** A bold opening sentence, on the same line as `message`. */
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline message. A form shows the server's error with `tone="error"`. */
export function Notice({ tone = 'info', icon, title, message, action, style }: NoticeProps) {
  const styles = useStyles();
  const isError = tone === 'error';
  useIosAnnouncement(tone === 'info' ? undefined : message);

  return (
    <View style={[styles.notice, isError && styles.errorNotice, style]}>
      <Icon name={icon ?? TONES[tone].icon} size={18} color={TONES[tone].color} />
      <View style={styles.content}>
        <Text role={isError ? 'alert' : undefined} aria-live="polite" variant="caption">
          {title ? <Text variant="captionStrong">{title} </Text> : null}
          {message}
        </Text>
        {action && <Button compact variant="text" {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.medium,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceVariant,
  },
  errorNotice: { backgroundColor: colors.negativeContainer },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', marginBottom: -spacing.md, marginLeft: -spacing.md },
}));
