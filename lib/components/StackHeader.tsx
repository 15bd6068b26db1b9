import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/lib/theme/tokens';

import { IconButton } from './IconButton';
import { navigateBack } from './navigate-back';
import { Text } from './Text';

interface StackHeaderProps {
  title?: string;
  /** IconButtons or a compact text Button, at the right. */
  actions?: ReactNode;
  dismissIcon?: 'back' | 'close';
}

export function StackHeader({ title, actions, dismissIcon = 'back' }: StackHeaderProps) {
  const { t } = useLingui();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={dismissIcon === 'back' ? 'arrow-left' : 'x'}
          label={dismissIcon === 'back' ? t`Volver` : t`Cerrar`}
          onPress={navigateBack}
        />
      </View>
      {title ? (
        <Text
          role="heading"
          variant="rowTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  side: { flex: 1, minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, maxWidth: '60%' },
});
