import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GUTTER, spacing } from '@/lib/theme/tokens';

import { Button } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

// In a shorter window the full-size illustration would push the action out of view.
const FULL_SIZE_MIN_WINDOW_HEIGHT = 700;
const COMPACT_ILLUSTRATION_SIZE = 84;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; variant?: 'filled' | 'outlined' };
}

/** Also serves for signed-out and locked states. It centres itself in the space it is given. */
export function EmptyState({ illustration, title, message, action }: EmptyStateProps) {
  const isCompact = useWindowDimensions().height < FULL_SIZE_MIN_WINDOW_HEIGHT;

  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <Illustration name={illustration} size={isCompact ? COMPACT_ILLUSTRATION_SIZE : undefined} />
      <Text
        role="heading"
        variant={isCompact ? 'rowTitle' : 'sectionTitle'}
        align="center"
        style={styles.text}
      >
        {title}
      </Text>
      {message ? (
        <Text color="textTertiary" align="center" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action && <Button variant="outlined" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.xxl * 2,
    paddingBottom: spacing.xxxl * 2,
  },
  compactContainer: { paddingTop: spacing.lg, paddingBottom: spacing.lg },
  text: { maxWidth: 320 },
  action: { minWidth: 180, marginTop: spacing.sm },
});
