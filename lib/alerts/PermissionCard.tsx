import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { Button } from '@/lib/components/Button';
import { Icon } from '@/lib/components/Icon';
import { Text } from '@/lib/components/Text';
import { useServices } from '@/lib/services/ServicesProvider';
import { createThemedStyles } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';

import { usePushPermission, useRequestPushPermission } from './use-push-permission';

/** Shows while notifications are not allowed, with the one action that can allow them. */
export function PermissionCard() {
  const { t } = useLingui();
  const styles = useStyles();
  const { push } = useServices();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();

  if (permission === undefined || permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? { label: t`Abrir ajustes`, onPress: () => void push.openNotificationSettings() }
      : { label: t`Activar notificaciones`, onPress: () => void requestPermission() };

  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <Icon name="bell-off" size={18} color="negative" />
        <Text role="heading" variant="rowTitle" style={styles.title}>
          {t`Notificaciones desactivadas`}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {t`No recibirás alertas ni recordatorios hasta que las permitas en tu teléfono.`}
      </Text>
      <Button compact variant="outlined" {...action} style={styles.action} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceVariant,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  action: { alignSelf: 'flex-start', marginTop: spacing.xs },
}));
