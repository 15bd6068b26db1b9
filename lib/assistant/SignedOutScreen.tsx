import { useLingui } from '@lingui/react/macro';

import { useRequireAccount } from '@/lib/account/use-require-account';
import { EmptyState } from '@/lib/components/EmptyState';
import { ScrollScreen } from '@/lib/components/ScrollScreen';
import { StackHeader } from '@/lib/components/StackHeader';

export function SignedOutScreen({ title }: { title: string }) {
  const { t } = useLingui();
  const requireAccount = useRequireAccount();
  return (
    <ScrollScreen header={<StackHeader title={title} />}>
      <EmptyState
        illustration="chat"
        title={t`Pregunta lo que no entiendas`}
        message={t`El asistente explica noticias, datos y términos en palabras sencillas. Solo necesitas una cuenta gratuita.`}
        action={{
          label: t`Iniciar sesión`,
          variant: 'filled',
          onPress: () => requireAccount(undefined, t`Inicia sesión para preguntar al asistente.`),
        }}
      />
    </ScrollScreen>
  );
}
