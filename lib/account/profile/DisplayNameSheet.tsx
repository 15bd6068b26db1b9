import { useLingui } from '@lingui/react/macro';
import * as v from 'valibot';

import { useApi } from '@/lib/api/DataProvider';
import { Button } from '@/lib/components/Button';
import { FormTextField } from '@/lib/components/FormTextField';
import { Notice } from '@/lib/components/Notice';
import { Sheet } from '@/lib/components/Sheet';

import { displayNameInputProps, getLastFieldProps } from '../forms/input-props';
import { useAccountForm } from '../forms/use-account-form';
import { useSessionStore } from '../SessionProvider';

const schema = v.object({ displayName: v.string() });

interface DisplayNameFormProps {
  displayName: string | null;
  onClose: () => void;
}

export function DisplayNameSheet({
  visible,
  ...props
}: DisplayNameFormProps & { visible: boolean }) {
  const { t } = useLingui();
  return (
    <Sheet visible={visible} title={t`Tu nombre`} onClose={props.onClose}>
      <DisplayNameForm {...props} />
    </Sheet>
  );
}

/** Mounts each time the sheet opens, so it starts from the current name. */
function DisplayNameForm({ displayName, onClose }: DisplayNameFormProps) {
  const { t } = useLingui();
  const api = useApi();
  const store = useSessionStore();
  const form = useAccountForm({
    schema,
    defaultValues: { displayName: displayName ?? '' },
    onSubmit: async (body) => {
      await store.updateUser(await api.patch('/me', { body }));
      onClose();
    },
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t`Nombre`}
        hint={t`No se muestra a otros lectores.`}
        autoFocus
        {...displayNameInputProps}
        {...getLastFieldProps(form.submit)}
      />
      {form.errorMessage ? <Notice tone="error" message={form.errorMessage} /> : null}
      <Button label={t`Guardar`} loading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
