import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/tokens';

import { Text } from './Text';

interface TileFigureProps {
  picture: ReactNode;
  /** A dash stands in when there is no value. */
  value?: string;
  caption: string;
  isStale?: boolean;
}

/** The inside of a tile: a small picture above a current value. */
export function TileFigure({ picture, value, caption, isStale = false }: TileFigureProps) {
  return (
    <View>
      <View style={styles.picture}>{picture}</View>
      <Text
        variant="headline"
        color={value && !isStale ? 'textPrimary' : 'textTertiary'}
        tabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value ?? '–'}
      </Text>
      <Text variant="caption" color="textTertiary">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { height: 48, marginVertical: spacing.sm, justifyContent: 'center' },
});
