import { useLingui } from '@lingui/react/macro';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';

import { Button } from './Button';
import { useOverlayClosing } from './close-overlays';
import { Text } from './Text';

const MAX_HEIGHT_RATIO = 0.8;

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
  const styles = useStyles();
  const { height } = useWindowDimensions();
  useOverlayClosing(visible, onCancel);

  return (
    <Portal>
      {/* Paper's Dialog gives its backdrop an English label that cannot be replaced. */}
      <Modal
        visible={visible}
        onDismiss={onCancel}
        overlayAccessibilityLabel={t`Cerrar el diálogo`}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView alwaysBounceVertical={false} style={{ maxHeight: height * MAX_HEIGHT_RATIO }}>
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
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dialog: {
    marginHorizontal: spacing.xxl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceRaised,
  },
  content: { gap: spacing.sm, padding: spacing.xxl, paddingBottom: spacing.md },
  message: { marginBottom: spacing.md },
}));
