import { useLingui } from '@lingui/react/macro';
import { useRef } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createThemedStyles, useTheme } from '@/lib/theme/theme';
import { MIN_TOUCH_SIZE, radii, spacing, textStyles } from '@/lib/theme/tokens';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'maxLength'> {
  /** The placeholder, also read by screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const inputRef = useRef<TextInput>(null);

  function clearText() {
    inputProps.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="textTertiary" />
      <TextInput
        {...inputProps}
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.primary}
        maxFontSizeMultiplier={2}
        style={styles.input}
      />
      {inputProps.value ? (
        <IconButton
          icon="x"
          size={18}
          color="textTertiary"
          label={t`Borrar búsqueda`}
          onPress={clearText}
        />
      ) : null}
    </View>
  );
}

// A line height misaligns the text of a single-line input on iOS.
const { lineHeight, ...inputTextStyle } = textStyles.input;

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.medium,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceVariant,
  },
  input: {
    ...inputTextStyle,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: colors.textPrimary,
  },
}));
