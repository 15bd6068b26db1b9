import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/lib/components/Text';
import { fontFamilies, spacing } from '@/lib/theme/tokens';

import { parseAnswer } from './parse-answer';

export const AnswerText = memo(function AnswerText({ text }: { text: string }) {
  return parseAnswer(text).map(({ listMarker, spans }, blockIndex) => (
    <View
      key={blockIndex}
      style={[styles.block, blockIndex > 0 && (listMarker ? styles.listItem : styles.paragraph)]}
    >
      {listMarker && <Text color="textTertiary">{listMarker}</Text>}
      <Text selectable style={styles.text}>
        {spans.map((span, spanIndex) => (
          <Text key={spanIndex} style={styles[span.emphasis]}>
            {span.text}
          </Text>
        ))}
      </Text>
    </View>
  ));
});

const styles = StyleSheet.create({
  block: { flexDirection: 'row', gap: spacing.sm },
  paragraph: { marginTop: spacing.md },
  listItem: { marginTop: spacing.xs },
  text: { flexShrink: 1 },
  none: {},
  strong: { fontFamily: fontFamilies.bold },
  // The app ships no italic face.
  italic: { fontFamily: fontFamilies.semiBold },
});
