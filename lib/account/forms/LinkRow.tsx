import { StyleSheet, View } from 'react-native';

import { Button } from '@/lib/components/Button';
import { Text } from '@/lib/components/Text';
import { spacing } from '@/lib/theme/tokens';

interface LinkRowProps {
  /** A question before the links, such as "¿No llegó?". */
  prompt?: string;
  links: { label: string; onPress: () => void; loading?: boolean }[];
}

/** Secondary actions under a form's fields, aligned with their left edge. */
export function LinkRow({ prompt, links }: LinkRowProps) {
  return (
    <View style={styles.row}>
      {prompt ? (
        <Text variant="caption" color="textTertiary" style={styles.prompt}>
          {prompt}
        </Text>
      ) : null}
      {links.map((link) => (
        <Button key={link.label} compact variant="text" {...link} style={styles.link} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    marginVertical: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  prompt: { marginRight: -spacing.sm },
  link: { paddingHorizontal: 0 },
});
