import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import * as v from 'valibot';

import { getErrorMessage } from '@/lib/api/api-error';
import { useApi } from '@/lib/api/DataProvider';
import { FormTextField } from '@/lib/components/FormTextField';
import { Notice } from '@/lib/components/Notice';
import { useSnackbar } from '@/lib/components/Snackbar';

import { NewPasswordField } from './forms/credential-fields';
import { CODE_LENGTH, newPasswordSchema, resetCodeSchema } from './forms/field-schemas';
import { FormScreen } from './forms/FormScreen';
import { getLastFieldProps } from './forms/input-props';
import { LinkRow } from './forms/LinkRow';
import { useAccountForm } from './forms/use-account-form';
import { useCompleteSignIn } from './use-complete-sign-in';

const schema = v.object({ code: resetCodeSchema, password: newPasswordSchema });

/** The second step of a password reset. */
export function ResetCodeScreen() {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <ResetCodeForm email={email} /> : <Redirect href="/reset-password" />;
}

function ResetCodeForm({ email }: { email: string }) {
  const { t } = useLingui();
  const api = useApi();
  const completeSignIn = useCompleteSignIn();
  const showSnackbar = useSnackbar();
  const form = useAccountForm({
    schema,
    defaultValues: { code: '', password: '' },
    onSubmit: async (values) => {
      await completeSignIn(api.post('/auth/reset-password', { body: { email, ...values } }));
      showSnackbar(t`Cambiamos tu contraseña.`);
    },
  });
  const resendCode = useMutation({
    mutationFn: () => api.post('/auth/reset-code', { body: { email } }),
  });

  return (
    <FormScreen
      title={t`Revisa tu correo`}
      subtitle={t`Si ${email} tiene una cuenta, recibirá un código de ${CODE_LENGTH} dígitos. Puede llegar al correo no deseado.`}
      form={form}
      submitLabel={t`Guardar contraseña`}
    >
      <FormTextField
        control={form.control}
        name="code"
        label={t`Código`}
        autoComplete="one-time-code"
        keyboardType="number-pad"
      />
      <NewPasswordField
        control={form.control}
        name="password"
        {...getLastFieldProps(form.submit)}
      />
      <LinkRow
        prompt={t`¿No llegó?`}
        links={[
          {
            label: t`Enviar otro código`,
            loading: resendCode.isPending,
            onPress: resendCode.mutate,
          },
        ]}
      />
      {/* Not snackbars, which the open keyboard would cover. */}
      {resendCode.isSuccess && (
        <Notice tone="success" message={t`Enviamos otro código. El anterior ya no sirve.`} />
      )}
      {resendCode.isError && <Notice tone="error" message={getErrorMessage(resendCode.error)} />}
    </FormScreen>
  );
}
