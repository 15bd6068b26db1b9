import { useLingui } from '@lingui/react/macro';
import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField } from '@/lib/components/FormTextField';

import { MIN_PASSWORD_LENGTH } from './field-schemas';

// `textContentType` and `passwordRules` are for iOS; `autoComplete` is for both platforms.

type CredentialFieldProps<Values extends FieldValues> = Omit<
  ComponentProps<typeof FormTextField<Values>>,
  'label'
> & { label?: string };

export function EmailField<Values extends FieldValues>(props: CredentialFieldProps<Values>) {
  const { t } = useLingui();
  return (
    <FormTextField
      label={t`Correo`}
      placeholder={t`tu@correo.com`}
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      keyboardType="email-address"
      textContentType="username"
      {...props}
    />
  );
}

export function ExistingPasswordField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
) {
  const { t } = useLingui();
  return (
    <FormTextField
      label={t`Contraseña`}
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      secureTextEntry
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: CredentialFieldProps<Values>) {
  const { t } = useLingui();
  return (
    <ExistingPasswordField
      label={t`Contraseña nueva`}
      hint={t`Al menos ${MIN_PASSWORD_LENGTH} caracteres.`}
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      {...props}
    />
  );
}
