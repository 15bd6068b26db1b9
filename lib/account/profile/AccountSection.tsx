import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';

import { ConfirmDialog } from '@/lib/components/ConfirmDialog';
import { ListGroup } from '@/lib/components/ListGroup';
import { ListRow } from '@/lib/components/ListRow';
import { useSnackbar } from '@/lib/components/Snackbar';

import { useSessionStore } from '../SessionProvider';
import type { User } from '../stored-user';
import { DisplayNameSheet } from './DisplayNameSheet';

export function AccountSection({ user }: { user: User }) {
  const { t } = useLingui();
  const store = useSessionStore();
  const showSnackbar = useSnackbar();
  const [openOverlay, setOpenOverlay] = useState<'name' | 'signOut' | null>(null);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const closeOverlay = () => setOpenOverlay(null);

  async function signOut() {
    setIsSigningOut(true);
    await store.signOut();
    showSnackbar(t`Cerraste tu sesión.`);
  }

  return (
    <>
      <ListGroup title={t`Cuenta`}>
        <ListRow
          icon="user"
          title={t`Nombre`}
          subtitle={user.displayName ?? t`Sin añadir`}
          onPress={() => setOpenOverlay('name')}
        />
        <ListRow
          icon="key"
          title={t`Cambiar contraseña`}
          onPress={() => router.navigate('/change-password')}
        />
        <ListRow
          icon="log-out"
          title={t`Cerrar sesión`}
          trailing={null}
          onPress={() => setOpenOverlay('signOut')}
        />
        <ListRow
          destructive
          icon="trash-2"
          title={t`Eliminar cuenta`}
          onPress={() => router.navigate('/delete-account')}
        />
      </ListGroup>
      <DisplayNameSheet
        visible={openOverlay === 'name'}
        displayName={user.displayName}
        onClose={closeOverlay}
      />
      <ConfirmDialog
        visible={openOverlay === 'signOut'}
        title={t`¿Cerrar sesión?`}
        message={t`Tus datos se quitan de este teléfono y siguen guardados en tu cuenta.`}
        confirmLabel={t`Cerrar sesión`}
        destructive
        loading={isSigningOut}
        onConfirm={() => void signOut()}
        onCancel={closeOverlay}
      />
    </>
  );
}
