import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';

import { useRequireAccount } from '@/lib/account/use-require-account';
import { Icon } from '@/lib/components/Icon';
import { ListGroup } from '@/lib/components/ListGroup';
import { ListRow } from '@/lib/components/ListRow';
import { useServices } from '@/lib/services/ServicesProvider';

import { PermissionCard } from './PermissionCard';

/** Profile's notification settings. */
export function AlertSettingsSection() {
  const { t } = useLingui();
  const { push } = useServices();
  const requireAccount = useRequireAccount();

  function openPreferences() {
    requireAccount(
      () => router.push('/alert-preferences'),
      t`Inicia sesión para recibir alertas del mercado.`,
    );
  }

  return (
    <>
      <PermissionCard />
      <ListGroup title={t`Notificaciones`}>
        <ListRow
          icon="bell"
          title={t`Alertas`}
          subtitle={t`Datos macro, Pre-Market y cierre`}
          onPress={openPreferences}
        />
        {push.requiresExactAlarmPermission && (
          <ListRow
            role="link"
            icon="clock"
            title={t`Recordatorios puntuales`}
            subtitle={t`Permite «Alarmas y recordatorios». Sin ese permiso, Android puede avisarte tarde.`}
            trailing={<Icon name="external-link" size={18} color="textTertiary" />}
            onPress={() => void push.openExactAlarmSettings()}
          />
        )}
      </ListGroup>
    </>
  );
}
