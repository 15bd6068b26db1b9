import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';

import { useApi } from '@/lib/api/DataProvider';
import { FormTextField } from '@/lib/components/FormTextField';
import { Text } from '@/lib/components/Text';
import { spacing } from '@/lib/theme/tokens';

import { EmailField, NewPasswordField } from './forms/credential-fields';
import { emailSchema, newPasswordSchema } from './forms/field-schemas';
import { FormScreen } from './forms/FormScreen';
import { displayNameInputProps, getLastFieldProps, getNextFieldProps } from './forms/input-props';
import { LinkRow } from './forms/LinkRow';
import { useAccountForm } from './forms/use-account-form';
import { useCompleteSignIn } from './use-complete-sign-in';
import { useLegalPages } from './use-legal-pages';

const schema = v.object({
  displayName: v.string(),
  email: emailSchema,
  password: newPasswordSchema,
});

export function SignUpScreen() {
  const { t } = useLingui();
  const api = useApi();
  const completeSignIn = useCompleteSignIn();
  const { openTerms, openPrivacy } = useLegalPages();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useAccountForm({
    schema,
    defaultValues: { displayName: '', email, password: '' },
    onSubmit: (body) => completeSignIn(api.post('/auth/sign-up', { body })),
  });

  return (
    <FormScreen
      showLogo
      title={t`Crea tu cuenta`}
      subtitle={t`Es gratis. Guarda artículos, recibe alertas y pregunta al asistente.`}
      dismissIcon="close"
      headerAction={{
        label: t`Ya tengo cuenta`,
        onPress: () =>
          router.replace({ pathname: '/sign-in', params: { email: form.getValues('email') } }),
      }}
      form={form}
      submitLabel={t`Crear cuenta`}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t`Nombre (opcional)`}
        {...displayNameInputProps}
        {...getNextFieldProps(() => form.setFocus('email'))}
      />
      <EmailField
        control={form.control}
        name="email"
        {...getNextFieldProps(() => form.setFocus('password'))}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t`Contraseña`}
        {...getLastFieldProps(form.submit)}
      />
      <Text variant="caption" color="textSecondary" style={styles.consent}>
        {t`Al crear tu cuenta aceptas los términos de uso y la política de privacidad.`}
      </Text>
      <LinkRow
        links={[
          { label: t`Ver términos`, onPress: openTerms },
          { label: t`Ver privacidad`, onPress: openPrivacy },
        ]}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  consent: { marginTop: spacing.sm, marginBottom: -spacing.md, paddingHorizontal: spacing.xs },
});
