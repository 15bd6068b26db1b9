import { useLingui } from '@lingui/react/macro';
import { useMemo, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/lib/components/Button';
import { Disclaimer } from '@/lib/components/Disclaimer';
import { IconButton } from '@/lib/components/IconButton';
import { Text } from '@/lib/components/Text';
import { useTermIndex } from '@/lib/glossary/glossary-queries';
import { findMentionedTerms } from '@/lib/glossary/term-matching';
import { TermChips } from '@/lib/glossary/TermChips';
import { spacing } from '@/lib/theme/tokens';

import { AnswerText } from './AnswerText';
import type { Exchange } from './exchange';
import { MessageBubble } from './MessageBubble';
import type { StreamedText } from './streamed-text';
import { TypingIndicator } from './TypingIndicator';

const MAX_TERM_CHIPS = 3;

interface ExchangeRowProps {
  exchange: Exchange;
  reportedAnswerIds: string[];
  canRetry: boolean;
  onRetry: (exchange: Exchange) => void;
  onReport: (answerId: string) => void;
  onOpenTerm: (termId: string) => void;
}

export function ExchangeRow({ exchange, ...props }: ExchangeRowProps) {
  const { t } = useLingui();
  const { question, answer } = exchange;

  return (
    <View style={styles.row}>
      {question !== null && (
        <MessageBubble variant="question">
          <Text selectable aria-label={t`Tu pregunta: ${question}`} color="onInverseSurface">
            {question}
          </Text>
        </MessageBubble>
      )}

      {answer.status === 'streaming' && <StreamingAnswer streamedText={answer.streamedText} />}

      {answer.status === 'done' && (
        <CompletedAnswer
          question={question ?? ''}
          text={answer.text}
          isReported={props.reportedAnswerIds.includes(answer.id)}
          onReport={() => props.onReport(answer.id)}
          onOpenTerm={props.onOpenTerm}
        />
      )}

      {answer.status === 'failed' && (
        <MessageBubble variant="failure">
          <Text role="alert">{answer.errorMessage ?? t`La respuesta se interrumpió.`}</Text>
          <Button
            compact
            variant="destructive"
            icon="refresh-cw"
            label={answer.requiresNewQuestion ? t`Enviar de nuevo` : t`Reintentar`}
            disabled={!props.canRetry}
            onPress={() => props.onRetry(exchange)}
            style={styles.retryButton}
          />
        </MessageBubble>
      )}
    </View>
  );
}

function StreamingAnswer({ streamedText }: { streamedText: StreamedText }) {
  const text = useSyncExternalStore(streamedText.subscribe, streamedText.getText);
  return (
    <MessageBubble variant="answer">
      {text.trim() === '' ? <TypingIndicator /> : <AnswerText text={text} />}
    </MessageBubble>
  );
}

interface CompletedAnswerProps {
  question: string;
  text: string;
  isReported: boolean;
  onReport: () => void;
  onOpenTerm: (termId: string) => void;
}

function CompletedAnswer({
  question,
  text,
  isReported,
  onReport,
  onOpenTerm,
}: CompletedAnswerProps) {
  const { t } = useLingui();
  const index = useTermIndex();
  const entries = useMemo(
    () => findMentionedTerms(`${question}. ${text}`, index).slice(0, MAX_TERM_CHIPS),
    [question, text, index],
  );

  return (
    <View>
      <MessageBubble variant="answer">
        <AnswerText text={text} />
      </MessageBubble>
      <View style={styles.footer}>
        <Disclaimer style={styles.disclaimer} />
        <IconButton
          icon={isReported ? 'check' : 'flag'}
          label={isReported ? t`Respuesta reportada` : t`Reportar respuesta`}
          size={16}
          color="textTertiary"
          disabled={isReported}
          onPress={onReport}
        />
      </View>
      <TermChips entries={entries} onSelect={onOpenTerm} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md },
  retryButton: { alignSelf: 'flex-start', marginTop: spacing.xs },
  footer: { width: '94%', flexDirection: 'row', alignItems: 'center', paddingTop: spacing.xxs },
  disclaimer: { flex: 1, paddingLeft: spacing.xxs, paddingVertical: spacing.xs },
});
