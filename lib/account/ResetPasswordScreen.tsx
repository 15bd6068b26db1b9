import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import * as v from 'valibot';

import { useApi } from '@/lib/api/DataProvider';

import { EmailField } from './forms/credential-fields';
import { emailSchema } from './forms/field-schemas';
import { FormScreen } from './forms/FormScreen';
import { getLastFieldProps } from './forms/input-props';
import { useAccountForm } from './forms/use-account-form';

const schema = v.object({ email: emailSchema });

/** The first step of a password reset. */
export function ResetPasswordScreen() {
  const { t } = useLingui();
  const api = useApi();
  const navigation = useNavigation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useAccountForm({
    schema,
    defaultValues: { email },
    onSubmit: async (body) => {
      await api.post('/auth/reset-code', { body });
      if (navigation.isFocused()) router.navigate({ pathname: '/reset-code', params: body });
    },
  });

  return (
    <FormScreen
      title={t`Recupera tu acceso`}
      subtitle={t`Te enviaremos un código para crear una contraseña nueva.`}
      form={form}
      submitLabel={t`Enviar código`}
    >
      <EmailField control={form.control} name="email" {...getLastFieldProps(form.submit)} />
    </FormScreen>
  );
}
