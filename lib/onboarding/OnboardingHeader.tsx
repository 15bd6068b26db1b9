import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/lib/components/Button';
import { Logo } from '@/lib/components/Logo';
import { Text } from '@/lib/components/Text';
import { GUTTER, spacing } from '@/lib/theme/tokens';

export function OnboardingHeader({ onSkip }: { onSkip?: () => void }) {
  const { t } = useLingui();
  return (
    <View style={styles.header}>
      <Logo />
      <Text variant="sectionTitle" style={styles.name}>
        Garita
      </Text>
      {onSkip && <Button compact variant="neutral" label={t`Saltar`} onPress={onSkip} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: GUTTER,
    paddingRight: spacing.sm,
  },
  name: { flex: 1 },
});
