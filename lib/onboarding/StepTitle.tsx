import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Illustration, type IllustrationName } from '@/lib/components/Illustration';
import { Text } from '@/lib/components/Text';
import { spacing } from '@/lib/theme/tokens';

// On a shorter screen the illustration would push the text under the button.
const ILLUSTRATION_MIN_SCREEN_HEIGHT = 700;

export function StepTitle({
  illustration,
  title,
}: {
  illustration: IllustrationName;
  title: string;
}) {
  const { height } = useWindowDimensions();
  const hasIllustration = height >= ILLUSTRATION_MIN_SCREEN_HEIGHT;
  return (
    <View style={styles.container}>
      {hasIllustration && <Illustration name={illustration} />}
      <Text role="heading" variant={hasIllustration ? 'displaySmall' : 'screenTitle'}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
