import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from './ConfirmDialog';

/** While `hasChanges` is true, asks before any gesture or button leaves the screen. */
export function DiscardChangesDialog({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setPendingAction(data.action);
  });

  return (
    <ConfirmDialog
      visible={pendingAction !== null}
      title={t`¿Descartar lo que escribiste?`}
      message={t`Si sales ahora, no se guardará.`}
      confirmLabel={t`Descartar`}
      cancelLabel={t`Seguir escribiendo`}
      destructive
      onConfirm={() => pendingAction && navigation.dispatch(pendingAction)}
      onCancel={() => setPendingAction(null)}
    />
  );
}
