import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { fieldLimits } from '@/lib/api/limits';
import { useIsOnline } from '@/lib/api/use-is-online';
import { IconButton } from '@/lib/components/IconButton';
import { Text } from '@/lib/components/Text';
import { useIosLiveRegion } from '@/lib/components/use-ios-live-region';
import { createThemedStyles, useTheme } from '@/lib/theme/theme';
import { DISABLED_OPACITY, spacing, textStyles } from '@/lib/theme/tokens';

const { maxLength } = fieldLimits.QuestionRequest.text;
const CONTROL_HEIGHT = 48;
const MAX_FONT_SCALE = 2;

interface ComposerProps {
  draft: string;
  remainingCount: number | undefined;
  canSend: boolean;
  onChangeDraft: (draft: string) => void;
  onSend: (question: string) => void;
}

export function Composer({ draft, remainingCount, canSend, onChangeDraft, onSend }: ComposerProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const isOnline = useIsOnline();
  const { fontScale } = useWindowDimensions();
  // Not numberOfLines: once that prop is removed, Android resets the input to one visible line.
  const emptyHeight =
    CONTROL_HEIGHT + textStyles.body.lineHeight * (Math.min(fontScale, MAX_FONT_SCALE) - 1);

  const question = draft.trim();
  // The server counts code points. The input has no maxLength, which would cut pasted text.
  const characterCount = [...question].length;
  const isTooLong = characterCount > maxLength;
  const isSendEnabled = canSend && characterCount > 0 && !isTooLong;

  function getHint() {
    if (!isOnline) return t`El asistente necesita conexión`;
    if (isTooLong) return t`Acorta tu pregunta para enviarla`;
    if (remainingCount === undefined) return '';
    if (remainingCount === 0) return t`No te quedan preguntas hoy`;
    return t`${plural(remainingCount, { one: 'Te queda # pregunta hoy', other: 'Te quedan # preguntas hoy' })}`;
  }

  // The app announces a lost connection once, for every screen.
  useIosLiveRegion(isOnline && (isTooLong || remainingCount === 0) ? getHint() : undefined);

  const hintColor = isTooLong ? 'negative' : 'textTertiary';
  return (
    <View style={styles.composer}>
      <View style={styles.hintRow}>
        <Text variant="footnote" color={hintColor} aria-live="polite" style={styles.hint}>
          {getHint()}
        </Text>
        <Text variant="footnote" color={hintColor} tabular>
          {characterCount}/{maxLength}
        </Text>
      </View>
      <View style={styles.inputRow}>
        <TextInput
          multiline
          aria-label={t`Tu pregunta`}
          aria-disabled={!isOnline}
          placeholder={t`Escribe tu pregunta`}
          value={draft}
          editable={isOnline}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.primary}
          onChangeText={onChangeDraft}
          style={[
            styles.input,
            draft === '' && { height: emptyHeight },
            isTooLong && styles.invalid,
            !isOnline && styles.disabled,
          ]}
        />
        <IconButton
          icon="arrow-up"
          label={t`Enviar pregunta`}
          variant={isSendEnabled ? 'filled' : 'tonal'}
          disabled={!isSendEnabled}
          onPress={() => onSend(question)}
          style={styles.sendButton}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: { gap: spacing.sm },
  hintRow: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xs },
  hint: { flex: 1 },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    ...textStyles.body,
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    maxHeight: 136,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: CONTROL_HEIGHT / 2,
    borderCurve: 'continuous',
    color: colors.textPrimary,
  },
  invalid: { borderColor: colors.negative },
  disabled: { opacity: DISABLED_OPACITY },
  sendButton: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
}));
