import { useLingui } from '@lingui/react/macro';

import { useLegalPages } from '@/lib/account/use-legal-pages';
import { Button } from '@/lib/components/Button';
import { RuledSection } from '@/lib/components/RuledSection';
import { Sheet } from '@/lib/components/Sheet';

interface AiConsentSheetProps {
  visible: boolean;
  onAccept: () => void;
  onDecline: () => void;
}

export function AiConsentSheet({ visible, onAccept, onDecline }: AiConsentSheetProps) {
  const { t } = useLingui();
  const { openPrivacy } = useLegalPages();
  const footer = (
    <>
      <Button label={t`Aceptar y enviar`} onPress={onAccept} />
      <Button label={t`Ahora no`} variant="neutral" onPress={onDecline} />
    </>
  );

  return (
    <Sheet visible={visible} title={t`Antes de preguntar`} footer={footer} onClose={onDecline}>
      <RuledSection title={t`Responde una inteligencia artificial`}>
        {t`Un modelo de IA, que puede operar un proveedor externo, procesa tus preguntas. Puede equivocarse.`}
      </RuledSection>
      <RuledSection title={t`Qué recibe`}>
        {t`La conversación y el artículo o dato adjunto, sin tu nombre ni tu correo. No escribas datos personales.`}
      </RuledSection>
      <Button compact variant="text" label={t`Política de privacidad`} onPress={openPrivacy} />
    </Sheet>
  );
}
