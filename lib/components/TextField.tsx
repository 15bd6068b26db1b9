import { useLingui } from '@lingui/react/macro';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import {
  Pressable,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles, useTheme } from '@/lib/theme/theme';
import { DISABLED_OPACITY, spacing, textStyles } from '@/lib/theme/tokens';

import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';
import { useIosAnnouncement } from './live-region';
import { Text } from './Text';

export interface TextFieldHandle {
  focus: () => void;
}

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** A unit shown after the value, such as "USD". */
  suffix?: string;
  /** Shown under the field; `error` replaces it. */
  hint?: string;
  error?: string;
  /** Shown under the field at the right, such as "12/2,000". */
  counter?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextFieldHandle>;
}

/** With `secureTextEntry` it also has a button that reveals the text. */
export function TextField({
  label,
  suffix,
  hint,
  error,
  counter,
  style,
  ref,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const message = error ?? hint;

  useIosAnnouncement(error);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

  const revealButton = secureTextEntry && (
    <IconButton
      icon={isRevealed ? 'eye-off' : 'eye'}
      label={isRevealed ? t`Ocultar contraseña` : t`Mostrar contraseña`}
      color="textTertiary"
      size={20}
      onPress={() => setIsRevealed(!isRevealed)}
      style={styles.revealButton}
    />
  );

  return (
    <View style={[styles.field, inputProps.editable === false && styles.disabled, style]}>
      <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
        <FieldFrame label={label} isFocused={isFocused} hasError={!!error} trailing={revealButton}>
          <View style={styles.valueRow}>
            <TextInput
              aria-label={label}
              accessibilityHint={message}
              keyboardAppearance={scheme}
              placeholderTextColor={colors.textTertiary}
              selectionColor={colors.primary}
              maxFontSizeMultiplier={2}
              {...inputProps}
              ref={inputRef}
              secureTextEntry={secureTextEntry && !isRevealed}
              onFocus={(event) => {
                setIsFocused(true);
                onFocus?.(event);
              }}
              onBlur={(event) => {
                setIsFocused(false);
                onBlur?.(event);
              }}
              style={[styles.input, inputProps.multiline ? styles.multiline : styles.singleLine]}
            />
            {suffix ? (
              <Text variant="caption" color="textTertiary">
                {suffix}
              </Text>
            ) : null}
          </View>
        </FieldFrame>
      </Pressable>
      {message || counter ? (
        <View style={styles.messageRow}>
          <Text
            role={error ? 'alert' : undefined}
            aria-live="polite"
            variant="caption"
            color={error ? 'negative' : 'textTertiary'}
            style={styles.message}
          >
            {message}
          </Text>
          {counter ? (
            <Text variant="caption" color="textTertiary" tabular>
              {counter}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

// A line height misaligns the text of a single-line input on iOS.
const { lineHeight: inputHeight, ...inputTextStyle } = textStyles.input;

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  disabled: { opacity: DISABLED_OPACITY },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: { flex: 1, minWidth: 0, padding: 0, color: colors.textPrimary },
  singleLine: { ...inputTextStyle, minHeight: inputHeight },
  multiline: { ...textStyles.body, minHeight: 132, maxHeight: 220, textAlignVertical: 'top' },
  revealButton: { marginRight: -spacing.sm },
  messageRow: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xs },
  message: { flex: 1 },
}));
