import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { useTheme } from '@/lib/theme/theme';
import { textStyles, type TextVariant } from '@/lib/theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for numbers that change. */
  tabular?: boolean;
}

// Titles are large already; scaling them as much as body text would break words across lines.
const LARGE_FONT_SIZE = 24;
const MAX_TITLE_SCALE = 1.3;
const MAX_BODY_SCALE = 2;

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  tabular,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const textStyle = textStyles[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={
        textStyle.fontSize >= LARGE_FONT_SIZE ? MAX_TITLE_SCALE : MAX_BODY_SCALE
      }
      {...props}
      style={[
        textStyle,
        { color: colors[color], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
