import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import * as v from 'valibot';

import { getErrorMessage } from '@/lib/api/api-error';
import { useApi } from '@/lib/api/DataProvider';
import { FormTextField } from '@/lib/components/FormTextField';
import { Notice } from '@/lib/components/Notice';
import { useSnackbar } from '@/lib/components/Snackbar';

import {
  CODE_LENGTH,
  emailSchema,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
  resetCodeSchema,
} from './forms/field-schemas';
import { FormScreen } from './forms/FormScreen';
import { emailInputProps, getLastFieldProps, newPasswordInputProps } from './forms/input-props';
import { LinkRow } from './forms/LinkRow';
import { useAccountForm } from './forms/use-account-form';
import { useCompleteSignIn } from './use-complete-sign-in';

const emailStepSchema = v.object({ email: emailSchema });
const codeStepSchema = v.object({ code: resetCodeSchema, password: newPasswordSchema });

export function ResetPasswordScreen() {
  const params = useLocalSearchParams<{ email?: string }>();
  const [email, setEmail] = useState(params.email ?? '');
  const [isCodeRequested, setIsCodeRequested] = useState(false);

  if (isCodeRequested) return <CodeStep email={email} onBack={() => setIsCodeRequested(false)} />;
  return (
    <EmailStep
      initialEmail={email}
      onCodeRequested={(submittedEmail) => {
        setEmail(submittedEmail);
        setIsCodeRequested(true);
      }}
    />
  );
}

interface EmailStepProps {
  initialEmail: string;
  onCodeRequested: (email: string) => void;
}

function EmailStep({ initialEmail, onCodeRequested }: EmailStepProps) {
  const { t } = useLingui();
  const api = useApi();
  const form = useAccountForm({
    schema: emailStepSchema,
    defaultValues: { email: initialEmail },
    onSubmit: async (body) => {
      await api.post('/auth/reset-code', { body });
      onCodeRequested(body.email);
    },
  });

  return (
    <FormScreen
      title={t`Recupera tu acceso`}
      subtitle={t`Te enviaremos un código para crear una contraseña nueva.`}
      form={form}
      submitLabel={t`Enviar código`}
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t`Correo`}
        placeholder={t`tu@correo.com`}
        {...emailInputProps}
        {...getLastFieldProps(form.submit)}
      />
    </FormScreen>
  );
}

function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const { t } = useLingui();
  const api = useApi();
  const completeSignIn = useCompleteSignIn();
  const showSnackbar = useSnackbar();
  const form = useAccountForm({
    schema: codeStepSchema,
    defaultValues: { code: '', password: '' },
    onSubmit: async (values) => {
      await completeSignIn(await api.post('/auth/reset-password', { body: { email, ...values } }));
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
      onDismiss={onBack}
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
      <FormTextField
        control={form.control}
        name="password"
        label={t`Contraseña nueva`}
        hint={t`Al menos ${MIN_PASSWORD_LENGTH} caracteres.`}
        {...newPasswordInputProps}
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
