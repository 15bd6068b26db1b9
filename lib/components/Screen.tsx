import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/lib/theme/theme';
import { GUTTER, spacing } from '@/lib/theme/tokens';

import { useBottomInset } from './use-bottom-inset';

export interface ScreenProps {
  /** Pinned at the top: a StackHeader or TabHeader, and an OfflineBanner. */
  header?: ReactNode;
  /** Pinned at the bottom, inside the gutter, and above the keyboard when it is open. */
  footer?: ReactNode;
  /** Lets the content run under the home indicator. It must then add `useBottomInset()` itself. */
  extendsToBottomEdge?: boolean;
  children?: ReactNode;
}

/** The frame of a screen: background, safe areas and keyboard avoidance. It has no gutter. */
export function Screen({ header, footer, extendsToBottomEdge = false, children }: ScreenProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    // The keyboard covers the bottom inset, hence the negative offset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {header}
      <View style={styles.content}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      {!extendsToBottomEdge && <View style={{ height: bottomInset }} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingVertical: spacing.md },
}));
