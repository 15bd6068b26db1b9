import { reloadAppAsync } from 'expo';
import { useSyncExternalStore } from 'react';

import { IconButton } from '@/lib/components/IconButton';
import { ListGroup } from '@/lib/components/ListGroup';
import { ListRow } from '@/lib/components/ListRow';
import { SwitchRow } from '@/lib/components/SwitchRow';
import { formatRelativeDateTime } from '@/lib/format/dates';

import type { FakeNotification, FakePush } from './FakePush';

interface PushMenuSectionProps {
  push: FakePush;
  onClose?: () => void;
}

export function PushMenuSection({ push, onClose }: PushMenuSectionProps) {
  const state = useSyncExternalStore(push.subscribe, push.getState);

  async function tapFromColdStart(notification: FakeNotification) {
    await push.setLaunchNotification(notification);
    await reloadAppAsync();
  }

  return (
    <ListGroup title="Notificaciones">
      <SwitchRow
        title="Permiso denegado"
        value={state.permission === 'denied'}
        onValueChange={(isDenied) => void push.setPermission(isDenied ? 'denied' : 'granted')}
      />
      <SwitchRow
        title="Android 12 o posterior"
        subtitle="Muestra el enlace a las alarmas exactas"
        value={state.requiresExactAlarmPermission}
        onValueChange={(value) => void push.setRequiresExactAlarmPermission(value)}
      />
      {state.scheduled.map((notification) => (
        <ListRow
          key={`scheduled-${notification.id}`}
          icon="clock"
          title={`Entregar ahora: ${notification.title}`}
          subtitle={`Programada para ${formatRelativeDateTime(notification.timestamp)}`}
          onPress={() => {
            onClose?.();
            void push.deliverNotification(notification);
          }}
        />
      ))}
      {state.delivered.map((notification) => (
        <ListRow
          key={`delivered-${notification.id}`}
          title={notification.title}
          subtitle={notification.body}
          trailing={
            <>
              <IconButton
                icon="power"
                label={`Abrir con la app cerrada: ${notification.title}`}
                onPress={() => void tapFromColdStart(notification)}
              />
              <IconButton
                icon="arrow-up-right"
                label={`Abrir: ${notification.title}`}
                onPress={() => {
                  onClose?.();
                  push.tapNotification(notification);
                }}
              />
            </>
          }
        />
      ))}
    </ListGroup>
  );
}
