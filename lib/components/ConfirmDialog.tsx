import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { radii, spacing } from '@/lib/theme/tokens';

import { Button } from './Button';
import { Text } from './Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useLingui();
  return (
    <Portal>
      <Dialog visible={visible} onDismiss={onCancel} style={styles.dialog}>
        <View role="alertdialog" aria-label={title} style={styles.content}>
          <Text role="heading" variant="sectionTitle">
            {title}
          </Text>
          <Text color="textSecondary" style={styles.message}>
            {message}
          </Text>
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'filled'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t`Cancelar`} variant="neutral" onPress={onCancel} />
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radii.sheet },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xxl, paddingBottom: spacing.md },
  message: { marginBottom: spacing.md },
});
