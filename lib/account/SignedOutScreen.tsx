import { useLingui } from '@lingui/react/macro';

import { EmptyState } from '@/lib/components/EmptyState';
import { ScrollScreen } from '@/lib/components/ScrollScreen';
import { StackHeader } from '@/lib/components/StackHeader';

import { useRequireAccount } from './use-require-account';

/** What a guest sees in place of a screen that manages the account. */
export function SignedOutScreen({ message }: { message: string }) {
  const { t } = useLingui();
  const requireAccount = useRequireAccount();

  return (
    <ScrollScreen header={<StackHeader />}>
      <EmptyState
        illustration="account"
        title={t`Necesitas tu cuenta`}
        message={message}
        action={{ label: t`Iniciar sesión`, onPress: () => requireAccount(undefined, message) }}
      />
    </ScrollScreen>
  );
}
