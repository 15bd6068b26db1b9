import type { TextInputProps } from 'react-native';

import { MAX_DISPLAY_NAME_LENGTH, MIN_PASSWORD_LENGTH } from './field-schemas';

// `textContentType` and `passwordRules` are for iOS; `autoComplete` is for both platforms.

export const emailInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  keyboardType: 'email-address',
  textContentType: 'username',
} satisfies TextInputProps;

export const existingPasswordInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'current-password',
  autoCorrect: false,
  secureTextEntry: true,
} satisfies TextInputProps;

export const newPasswordInputProps = {
  ...existingPasswordInputProps,
  autoComplete: 'new-password',
  passwordRules: `minlength: ${MIN_PASSWORD_LENGTH};`,
} satisfies TextInputProps;

export const displayNameInputProps = {
  autoCapitalize: 'words',
  autoComplete: 'name',
  autoCorrect: false,
  maxLength: MAX_DISPLAY_NAME_LENGTH,
} satisfies TextInputProps;

/** Keeps the keyboard open while the return key moves the focus to the next field. */
export function getNextFieldProps(focusNextField: () => void) {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextField,
  } satisfies TextInputProps;
}

export function getLastFieldProps(submit: () => void) {
  return { returnKeyType: 'go', onSubmitEditing: submit } satisfies TextInputProps;
}
