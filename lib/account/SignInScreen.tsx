import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import * as v from 'valibot';

import { useApi } from '@/lib/api/DataProvider';

import { EmailField, ExistingPasswordField } from './forms/credential-fields';
import { emailSchema, existingPasswordSchema } from './forms/field-schemas';
import { ForgotPasswordLink } from './forms/ForgotPasswordLink';
import { FormScreen } from './forms/FormScreen';
import { getLastFieldProps, getNextFieldProps } from './forms/input-props';
import { useAccountForm } from './forms/use-account-form';
import { useSignInRequest } from './SignInRequestProvider';
import { useCompleteSignIn } from './use-complete-sign-in';

const schema = v.object({ email: emailSchema, password: existingPasswordSchema });

export function SignInScreen() {
  const { t } = useLingui();
  const api = useApi();
  const completeSignIn = useCompleteSignIn();
  const request = useSignInRequest();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useAccountForm({
    schema,
    defaultValues: { email, password: '' },
    onSubmit: (body) => completeSignIn(api.post('/auth/sign-in', { body })),
  });
  const getEmail = () => form.getValues('email');

  return (
    <FormScreen
      showLogo
      title={t`Entra a Garita`}
      subtitle={request?.reason ?? t`Tus guardados, alertas y conversaciones van con tu cuenta.`}
      dismissIcon="close"
      headerAction={{
        label: t`Crear cuenta`,
        onPress: () => router.replace({ pathname: '/sign-up', params: { email: getEmail() } }),
      }}
      form={form}
      submitLabel={t`Iniciar sesión`}
    >
      <EmailField
        control={form.control}
        name="email"
        {...getNextFieldProps(() => form.setFocus('password'))}
      />
      <ExistingPasswordField
        control={form.control}
        name="password"
        {...getLastFieldProps(form.submit)}
      />
      <ForgotPasswordLink getEmail={getEmail} />
    </FormScreen>
  );
}
