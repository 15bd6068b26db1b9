import { StyleSheet, View } from 'react-native';

import { usePremiumAccess } from '@/lib/billing/use-premium-access';
import { PremiumMark } from '@/lib/components/PremiumMark';
import { Text } from '@/lib/components/Text';
import type { ColorName } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/tokens';

interface ArticleOverlineProps {
  label: string;
  isPremium: boolean;
  color?: ColorName;
}

export function ArticleOverline({
  label,
  isPremium,
  color = 'textTertiary',
}: ArticleOverlineProps) {
  return (
    <View style={styles.overline}>
      <Text variant="overline" color={color}>
        {label}
      </Text>
      {isPremium && <ArticlePremiumMark />}
    </View>
  );
}

export function ArticlePremiumMark() {
  return <PremiumMark locked={!usePremiumAccess()} />;
}

const styles = StyleSheet.create({
  overline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
