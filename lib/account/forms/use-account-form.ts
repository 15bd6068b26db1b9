import { valibotResolver } from '@hookform/resolvers/valibot';
import { useRef } from 'react';
import { type DefaultValues, type FieldPath, type FieldValues, useForm } from 'react-hook-form';
import type { GenericSchema } from 'valibot';

import { ApiError, getErrorMessage } from '@/lib/api/api-error';

interface AccountFormOptions<Values extends FieldValues> {
  schema: GenericSchema<Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit: (values: Values) => Promise<void>;
}

/** A form whose failed request keeps what was typed and shows the server's messages. */
export function useAccountForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: AccountFormOptions<Values>) {
  const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm<Values>({
    resolver: valibotResolver(schema),
    defaultValues,
  });
  // The return key and the button can both fire before the next render.
  const isRunningRef = useRef(false);

  function showError(error: unknown): void {
    const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
      ([name]) => name in defaultValues,
    );
    fieldErrors.forEach(([name, message], index) =>
      setError(name as FieldPath<Values>, { message }, { shouldFocus: index === 0 }),
    );
    if (fieldErrors.length === 0) setError('root', { message: getErrorMessage(error) });
  }

  async function submit(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    await handleSubmit((values) => onSubmit(values).catch(showError))();
    isRunningRef.current = false;
  }

  return {
    control,
    getValues,
    setFocus,
    submit: () => void submit(),
    isSubmitting: formState.isSubmitting,
    /** The error that belongs to no field. */
    errorMessage: formState.errors.root?.message,
  };
}
