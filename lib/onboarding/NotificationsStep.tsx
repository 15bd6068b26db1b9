import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { Button } from '@/lib/components/Button';
import { ListGroup } from '@/lib/components/ListGroup';
import { ListRow } from '@/lib/components/ListRow';
import { ScrollScreen } from '@/lib/components/ScrollScreen';
import { useServices } from '@/lib/services/ServicesProvider';

import { OnboardingHeader } from './OnboardingHeader';
import { StepTitle } from './StepTitle';

export function NotificationsStep({ onFinish }: { onFinish: () => void }) {
  const { t } = useLingui();
  const { push } = useServices();
  const [isRequesting, setIsRequesting] = useState(false);

  // Onboarding ends whatever the outcome: Profile offers the permission again.
  async function requestPermission() {
    setIsRequesting(true);
    try {
      await push.requestPermission();
    } catch (error) {
      console.warn('Failed to request the notification permission', error);
    }
    onFinish();
  }

  const footer = (
    <>
      <Button
        label={t`Activar notificaciones`}
        loading={isRequesting}
        onPress={requestPermission}
      />
      <Button label={t`Ahora no`} variant="neutral" onPress={onFinish} />
    </>
  );

  return (
    <ScrollScreen header={<OnboardingHeader />} footer={footer}>
      <StepTitle illustration="bell" title={t`Entérate a tiempo`} />
      <ListGroup>
        <ListRow
          icon="clock"
          title={t`Recordatorios`}
          subtitle={t`Un aviso antes de los eventos que marques.`}
        />
        <ListRow
          icon="zap"
          title={t`Alertas macro`}
          subtitle={t`IPC, empleo y la Fed al momento, con tu cuenta gratis.`}
        />
        <ListRow
          icon="sliders"
          title={t`Tú eliges`}
          subtitle={t`Ajusta qué recibes desde tu perfil.`}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
