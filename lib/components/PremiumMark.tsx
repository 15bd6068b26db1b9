import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

/** Marks premium content: a lock for readers, a star once it is unlocked. */
export function PremiumMark({ locked = true }: { locked?: boolean }) {
  const { t } = useLingui();
  return (
    <View style={styles.mark}>
      <Icon name={locked ? 'lock' : 'star'} size={12} color="premium" />
      <Text variant="overline" color="premium">
        {t`Premium`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
