import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/lib/components/Icon';
import { Illustration } from '@/lib/components/Illustration';
import { PressableScale } from '@/lib/components/PressableScale';
import { Text } from '@/lib/components/Text';
import { createThemedStyles } from '@/lib/theme/theme';
import { GUTTER, MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme/tokens';

const MIN_ILLUSTRATED_HEIGHT = 800;

const SUGGESTIONS_BY_TOPIC = {
  general: [
    msg`¿Por qué el IPC mueve el precio del oro?`,
    msg`¿Cómo funciona una orden limitada?`,
    msg`¿Qué hace la Junta de Supervisión Fiscal?`,
  ],
  article: [
    msg`Explícame este artículo en palabras sencillas`,
    msg`¿Por qué le importa esto al mercado?`,
    msg`¿Qué términos debo conocer para entenderlo?`,
  ],
  event: [
    msg`¿Qué mide este dato?`,
    msg`¿Qué pasa cuando no coincide con el consenso?`,
    msg`¿Cómo suele afectar al dólar y al oro?`,
  ],
};

interface ChatWelcomeProps {
  topic: keyof typeof SUGGESTIONS_BY_TOPIC;
  /** Replaces the suggested questions. */
  notice: ReactNode;
  canSend: boolean;
  onSend: (question: string) => void;
}

export function ChatWelcome({ topic, notice, canSend, onSend }: ChatWelcomeProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const questions = SUGGESTIONS_BY_TOPIC[topic].map((suggestion) => t(suggestion));

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={styles.introduction}>
        {height >= MIN_ILLUSTRATED_HEIGHT && <Illustration name="chat" />}
        <Text role="heading" variant="headline" align="center">{t`¿Qué quieres entender?`}</Text>
        <Text color="textTertiary" align="center">
          {t`Explico noticias, datos y términos en palabras sencillas. No doy señales de compra o venta.`}
        </Text>
      </View>
      {notice ??
        questions.map((question) => (
          <PressableScale
            key={question}
            pressedScale={0.99}
            disabled={!canSend}
            onPress={() => onSend(question)}
            style={styles.suggestion}
          >
            <Text style={styles.suggestionText}>{question}</Text>
            <Icon name="arrow-up-right" size={18} color="positive" />
          </PressableScale>
        ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  suggestion: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.medium,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceVariant,
  },
  suggestionText: { flex: 1 },
}));
