import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import * as v from 'valibot';

import { existingPasswordSchema } from '@/lib/account/forms/field-schemas';
import { ForgotPasswordLink } from '@/lib/account/forms/ForgotPasswordLink';
import { FormScreen } from '@/lib/account/forms/FormScreen';
import { existingPasswordInputProps } from '@/lib/account/forms/input-props';
import { useAccountForm } from '@/lib/account/forms/use-account-form';
import { useSessionStore } from '@/lib/account/SessionProvider';
import { SignedOutScreen } from '@/lib/account/SignedOutScreen';
import { useSession } from '@/lib/account/use-session';
import { useApi } from '@/lib/api/DataProvider';
import { findSubscriptionStore } from '@/lib/billing/entitlement-labels';
import { useEntitlementQuery } from '@/lib/billing/entitlement-query';
import { FormTextField } from '@/lib/components/FormTextField';
import { navigateBack } from '@/lib/components/navigate-back';
import { Notice } from '@/lib/components/Notice';
import { useSnackbar } from '@/lib/components/Snackbar';
import { useOpenExternalUrl } from '@/lib/components/use-open-external-url';

const schema = v.object({ password: existingPasswordSchema });

export function DeleteAccountScreen() {
  const { t } = useLingui();
  const api = useApi();
  const store = useSessionStore();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { user } = useSession();
  const form = useAccountForm({
    schema,
    defaultValues: { password: '' },
    onSubmit: async (body) => {
      await api.delete('/me', { body });
      if (navigation.isFocused()) navigateBack();
      await store.discardSession();
      showSnackbar(t`Eliminamos tu cuenta y tus datos.`);
    },
  });

  if (!user) return <SignedOutScreen message={t`Inicia sesión para eliminar tu cuenta.`} />;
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
      <FormTextField
        control={form.control}
        name="password"
        label={t`Contraseña`}
        hint={t`Escríbela para confirmar que eres tú.`}
        {...existingPasswordInputProps}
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
