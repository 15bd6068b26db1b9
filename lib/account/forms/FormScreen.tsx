import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/lib/components/Button';
import { Logo } from '@/lib/components/Logo';
import { Notice } from '@/lib/components/Notice';
import { OfflineBanner } from '@/lib/components/OfflineBanner';
import { ScrollScreen } from '@/lib/components/ScrollScreen';
import { StackHeader } from '@/lib/components/StackHeader';
import { Text } from '@/lib/components/Text';
import { spacing } from '@/lib/theme/tokens';

const LOGO_SIZE = 48;
// On a shorter phone the logo would push the last field's error out of view.
const LOGO_MIN_WINDOW_HEIGHT = 640;

interface FormScreenProps extends Pick<ComponentProps<typeof StackHeader>, 'dismissIcon'> {
  title: string;
  subtitle: string;
  showLogo?: boolean;
  headerAction?: { label: string; onPress: () => void };
  form: { submit: () => void; isSubmitting: boolean; errorMessage: string | undefined };
  submitLabel: string;
  isDestructive?: boolean;
  children: ReactNode;
}

/** The frame of the account forms. The button and the error stay in view above the keyboard. */
export function FormScreen({
  title,
  subtitle,
  showLogo = false,
  headerAction,
  form,
  submitLabel,
  isDestructive = false,
  dismissIcon,
  children,
}: FormScreenProps) {
  const { height } = useWindowDimensions();
  const header = (
    <>
      <StackHeader
        dismissIcon={dismissIcon}
        actions={headerAction && <Button compact variant="text" {...headerAction} />}
      />
      <OfflineBanner />
    </>
  );
  const footer = (
    <>
      {form.errorMessage ? <Notice tone="error" message={form.errorMessage} /> : null}
      <Button
        label={submitLabel}
        variant={isDestructive ? 'destructive' : 'filled'}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer} contentStyle={styles.content}>
      {showLogo && height >= LOGO_MIN_WINDOW_HEIGHT && <Logo size={LOGO_SIZE} />}
      <View style={styles.heading}>
        <Text role="heading" variant="screenTitle">
          {title}
        </Text>
        <Text color="textSecondary">{subtitle}</Text>
      </View>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  heading: { gap: spacing.sm, marginBottom: spacing.md },
});
