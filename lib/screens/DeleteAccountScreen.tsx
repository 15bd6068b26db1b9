import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import * as v from 'valibot';

import { ExistingPasswordField } from '@/lib/account/forms/credential-fields';
import { existingPasswordSchema } from '@/lib/account/forms/field-schemas';
import { ForgotPasswordLink } from '@/lib/account/forms/ForgotPasswordLink';
import { FormScreen } from '@/lib/account/forms/FormScreen';
import { useAccountForm } from '@/lib/account/forms/use-account-form';
import { useSessionStore } from '@/lib/account/SessionProvider';
import { SignedInOnly } from '@/lib/account/SignedInOnly';
import type { User } from '@/lib/account/stored-user';
import { useDeleteAiConsent } from '@/lib/assistant/use-ai-consent';
import { findSubscriptionStore } from '@/lib/billing/entitlement-labels';
import { useEntitlementQuery } from '@/lib/billing/entitlement-query';
import { navigateBack } from '@/lib/components/navigate-back';
import { Notice } from '@/lib/components/Notice';
import { useSnackbar } from '@/lib/components/Snackbar';
import { useOpenExternalUrl } from '@/lib/components/use-open-external-url';
import { useDeletePendingProgress } from '@/lib/course/progress';

const schema = v.object({ password: existingPasswordSchema });

export function DeleteAccountScreen() {
  const { t } = useLingui();
  return (
    <SignedInOnly message={t`Inicia sesión para eliminar tu cuenta.`}>
      {(user) => <DeleteAccountForm user={user} />}
    </SignedInOnly>
  );
}

function DeleteAccountForm({ user }: { user: User }) {
  const { t } = useLingui();
  const store = useSessionStore();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const deleteAiConsent = useDeleteAiConsent();
  const deletePendingProgress = useDeletePendingProgress();
  const form = useAccountForm({
    schema,
    defaultValues: { password: '' },
    onSubmit: async ({ password }) => {
      await store.deleteAccount(password);
      // These two settings outlast a sign-out.
      deleteAiConsent(user.id);
      deletePendingProgress(user.id);
      showSnackbar(t`Eliminamos tu cuenta y tus datos.`);
      if (navigation.isFocused()) navigateBack();
    },
  });

  return (
    <FormScreen
      title={t`Elimina tu cuenta`}
      subtitle={t`Borraremos de inmediato tu perfil, tus guardados, tus recordatorios y alertas, tus conversaciones, tu progreso en el curso y tus mensajes a soporte. No se puede deshacer.`}
      form={form}
      submitLabel={t`Eliminar mi cuenta`}
      isDestructive
    >
      <SubscriptionWarning />
      {/* The return key only closes the keyboard: deleting takes a press of the button. */}
      <ExistingPasswordField
        control={form.control}
        name="password"
        hint={t`Escríbela para confirmar que eres tú.`}
      />
      <ForgotPasswordLink getEmail={() => user.email} />
    </FormScreen>
  );
}

function SubscriptionWarning() {
  const { t } = useLingui();
  const openExternalUrl = useOpenExternalUrl();
  const { data: entitlement } = useEntitlementQuery();
  const store = entitlement && findSubscriptionStore(entitlement);
  const title = t`Esto no cancela tu suscripción.`;

  if (!store) {
    const message = t`Si tienes Premium, cancélala en App Store o Google Play para que dejen de cobrarte.`;
    return <Notice tone="warning" title={title} message={message} />;
  }
  const storeName = store.name;
  return (
    <Notice
      tone="warning"
      title={title}
      message={t`Cancélala en ${storeName} para que dejen de cobrarte.`}
      action={{
        label: t`Abrir ${storeName}`,
        onPress: () => void openExternalUrl(store.subscriptionsUrl),
      }}
    />
  );
}
