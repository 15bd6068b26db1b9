import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import * as v from 'valibot';

import { useApi } from '@/lib/api/DataProvider';
import { navigateBack } from '@/lib/components/navigate-back';
import { useSnackbar } from '@/lib/components/Snackbar';

import { ExistingPasswordField, NewPasswordField } from './forms/credential-fields';
import { existingPasswordSchema, newPasswordSchema } from './forms/field-schemas';
import { ForgotPasswordLink } from './forms/ForgotPasswordLink';
import { FormScreen } from './forms/FormScreen';
import { getLastFieldProps, getNextFieldProps } from './forms/input-props';
import { useAccountForm } from './forms/use-account-form';
import { useSessionStore } from './SessionProvider';
import { SignedInOnly } from './SignedInOnly';

const schema = v.object({
  currentPassword: existingPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen() {
  const { t } = useLingui();
  return (
    <SignedInOnly message={t`Inicia sesión para cambiar tu contraseña.`}>
      {(user) => <ChangePasswordForm email={user.email} />}
    </SignedInOnly>
  );
}

function ChangePasswordForm({ email }: { email: string }) {
  const { t } = useLingui();
  const api = useApi();
  const store = useSessionStore();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const form = useAccountForm({
    schema,
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: async (body) => {
      await store.replaceSession(api.put('/me/password', { body }));
      showSnackbar(t`Cambiamos tu contraseña.`);
      if (navigation.isFocused()) navigateBack();
    },
  });

  return (
    <FormScreen
      title={t`Cambia tu contraseña`}
      subtitle={t`Cerraremos tu sesión en tus otros dispositivos.`}
      form={form}
      submitLabel={t`Guardar contraseña`}
    >
      <ExistingPasswordField
        control={form.control}
        name="currentPassword"
        label={t`Contraseña actual`}
        {...getNextFieldProps(() => form.setFocus('newPassword'))}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        {...getLastFieldProps(form.submit)}
      />
      <ForgotPasswordLink getEmail={() => email} replacesScreen />
    </FormScreen>
  );
}
