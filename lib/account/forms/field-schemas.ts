import { t } from '@lingui/core/macro';
import * as v from 'valibot';

import { fieldLimits } from '@/lib/api/limits';

export const MIN_PASSWORD_LENGTH = fieldLimits.SignUpRequest.password.minLength;
export const MAX_DISPLAY_NAME_LENGTH = fieldLimits.SignUpRequest.displayName.maxLength;
export const CODE_LENGTH = fieldLimits.PasswordResetRequest.code.maxLength;

// The server checks the address itself, and its message appears under the field.
export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty(() => t`Escribe tu correo.`),
  v.includes('@', () => t`Escribe un correo válido.`),
);

export const existingPasswordSchema = v.pipe(
  v.string(),
  v.nonEmpty(() => t`Escribe tu contraseña.`),
);

export const newPasswordSchema = v.pipe(
  v.string(),
  v.minLength(MIN_PASSWORD_LENGTH, () => t`Usa al menos ${MIN_PASSWORD_LENGTH} caracteres.`),
);

export const resetCodeSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/\s/g, '')),
  v.length(CODE_LENGTH, () => t`Escribe los ${CODE_LENGTH} dígitos del código.`),
);
