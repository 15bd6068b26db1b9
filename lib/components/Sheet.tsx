import { useLingui } from '@lingui/react/macro';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/lib/theme/theme';
import { GUTTER, radii, spacing } from '@/lib/theme/tokens';

import { useOverlayClosing } from './close-overlays';
import { FooterRule } from './FooterRule';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useVerticalOverflow } from './use-vertical-overflow';

const ENTRY_OFFSET = 240;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal bottom sheet. It covers snackbars and dialogs, so close it before showing one. */
export function Sheet({ visible, ...props }: SheetProps) {
  useOverlayClosing(visible, props.onClose);
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <SheetContent {...props} />
    </Modal>
  );
}

function SheetContent({ title, onClose, footer, children }: Omit<SheetProps, 'visible'>) {
  const { t } = useLingui();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasOverflow, scrollViewProps } = useVerticalOverflow();
  const offset = useSharedValue(ENTRY_OFFSET);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0)), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        onClose();
      } else {
        offset.set(withTiming(0));
      }
    });

  return (
    // On Android a modal is a separate window and needs a gesture root of its own.
    <GestureHandlerRootView style={styles.scrim}>
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { marginTop: insets.top + spacing.xxxl }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: footer ? insets.bottom : 0 }, animatedStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <Text role="heading" variant="sectionTitle" style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="x" label={t`Cerrar`} color="textTertiary" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            {...scrollViewProps}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: spacing.xl + (footer ? 0 : insets.bottom) },
            ]}
          >
            {children}
          </ScrollView>
          {footer && hasOverflow ? <FooterRule /> : null}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  container: { flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceRaised,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outlineVariant,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: GUTTER },
  footer: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingVertical: spacing.md },
}));
