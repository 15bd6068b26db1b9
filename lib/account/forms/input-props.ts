import type { TextInputProps } from 'react-native';

import { MAX_DISPLAY_NAME_LENGTH } from './field-schemas';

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
