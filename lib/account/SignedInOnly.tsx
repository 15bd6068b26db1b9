import { useLingui } from '@lingui/react/macro';
import { Fragment, type ReactNode } from 'react';

import { EmptyState } from '@/lib/components/EmptyState';
import { ScrollScreen } from '@/lib/components/ScrollScreen';
import { StackHeader } from '@/lib/components/StackHeader';

import type { User } from './stored-user';
import { useRequireAccount } from './use-require-account';
import { useSession } from './use-session';

interface SignedInOnlyProps {
  /** Tells a guest why the screen needs an account. */
  message: string;
  children: (user: User) => ReactNode;
}

/** Guards a screen that manages the account. Its state, a typed password too, ends with the session. */
export function SignedInOnly({ message, children }: SignedInOnlyProps) {
  const { t } = useLingui();
  const { user } = useSession();
  const requireAccount = useRequireAccount();

  if (user) return <Fragment key={user.id}>{children(user)}</Fragment>;
  return (
    <ScrollScreen header={<StackHeader />}>
      <EmptyState
        illustration="account"
        title={t`Necesitas tu cuenta`}
        message={message}
        action={{
          label: t`Iniciar sesión`,
          variant: 'filled',
          onPress: () => requireAccount(undefined, message),
        }}
      />
    </ScrollScreen>
  );
}
