import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import * as v from 'valibot';

import { useApi } from '@/lib/api/DataProvider';
import { FormTextField } from '@/lib/components/FormTextField';
import { navigateBack } from '@/lib/components/navigate-back';
import { useSnackbar } from '@/lib/components/Snackbar';

import {
  existingPasswordSchema,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from './forms/field-schemas';
import { ForgotPasswordLink } from './forms/ForgotPasswordLink';
import { FormScreen } from './forms/FormScreen';
import {
  existingPasswordInputProps,
  getLastFieldProps,
  getNextFieldProps,
  newPasswordInputProps,
} from './forms/input-props';
import { useAccountForm } from './forms/use-account-form';
import { useSessionStore } from './SessionProvider';
import { SignedOutScreen } from './SignedOutScreen';
import { useSession } from './use-session';

const schema = v.object({
  currentPassword: existingPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen() {
  const { t } = useLingui();
  const api = useApi();
  const store = useSessionStore();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { user } = useSession();
  const form = useAccountForm({
    schema,
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: async (body) => {
      await store.startSession(await api.put('/me/password', { body }));
      showSnackbar(t`Cambiamos tu contraseña.`);
      if (navigation.isFocused()) navigateBack();
    },
  });

  if (!user) return <SignedOutScreen message={t`Inicia sesión para cambiar tu contraseña.`} />;
  return (
    <FormScreen
      title={t`Cambia tu contraseña`}
      subtitle={t`Cerraremos tu sesión en tus otros dispositivos.`}
      form={form}
      submitLabel={t`Guardar contraseña`}
    >
      <FormTextField
        control={form.control}
        name="currentPassword"
        label={t`Contraseña actual`}
        {...existingPasswordInputProps}
        {...getNextFieldProps(() => form.setFocus('newPassword'))}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label={t`Contraseña nueva`}
        hint={t`Al menos ${MIN_PASSWORD_LENGTH} caracteres.`}
        {...newPasswordInputProps}
        {...getLastFieldProps(form.submit)}
      />
      <ForgotPasswordLink getEmail={() => user.email} replacesScreen />
    </FormScreen>
  );
}
