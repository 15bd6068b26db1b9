import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/lib/theme/tokens';

import { IconButton } from './IconButton';
import { navigateBack } from './navigate-back';
import { Text } from './Text';
import { useHasLargeText } from './use-has-large-text';

interface StackHeaderProps {
  title?: string;
  /** IconButtons or a compact text Button, at the right. */
  actions?: ReactNode;
  dismissIcon?: 'back' | 'close';
}

export function StackHeader({ title, actions, dismissIcon = 'back' }: StackHeaderProps) {
  const { t } = useLingui();
  const hasLargeText = useHasLargeText();
  // Equal sides centre the title, but a text action with large text is wider than its side.
  const sideStyle = [styles.side, hasLargeText && actions ? null : styles.equalSide];
  return (
    <View style={styles.header}>
      <View style={sideStyle}>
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
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={[sideStyle, styles.actions]}>{actions}</View>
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
  side: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  equalSide: { flexBasis: 0 },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, maxWidth: '60%' },
});
