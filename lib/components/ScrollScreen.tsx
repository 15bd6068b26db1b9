import type { Ref } from 'react';
import { Platform, ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { GUTTER, spacing } from '@/lib/theme/tokens';

import { FooterRule } from './FooterRule';
import { Screen, type ScreenProps } from './Screen';
import { useBottomInset } from './use-bottom-inset';
import { useRefreshControl } from './use-refresh-control';
import { useVerticalOverflow } from './use-vertical-overflow';

interface ScrollScreenProps extends Omit<ScreenProps, 'extendsToBottomEdge'> {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** Overrides the gutter and the gap of 16 between children. */
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
}

/** A screen whose content scrolls inside the gutter. A form puts its submit button in `footer`. */
export function ScrollScreen({
  header,
  footer,
  onRefresh,
  contentStyle,
  scrollRef,
  children,
}: ScrollScreenProps) {
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = useBottomInset();
  const { hasOverflow, scrollViewProps } = useVerticalOverflow();

  return (
    <Screen header={header} footer={footer} extendsToBottomEdge={!footer}>
      <ScrollView
        {...scrollViewProps}
        ref={scrollRef}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
        // Android's stretch effect crashes on some devices when the content holds a WebView.
        overScrollMode="never"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.xxl + (footer ? 0 : bottomInset) },
          contentStyle,
        ]}
      >
        {children}
      </ScrollView>
      {footer && hasOverflow ? <FooterRule /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: GUTTER, paddingTop: spacing.sm },
});
