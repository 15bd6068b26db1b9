import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLingui } from '@lingui/react/macro';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { useLastUserId } from '@/lib/account/use-last-user-id';
import { getErrorMessage, isUnauthorized } from '@/lib/api/api-error';
import { fieldLimits } from '@/lib/api/limits';
import { useIsOnline } from '@/lib/api/use-is-online';
import { MembersOnly } from '@/lib/billing/MembersOnly';
import { Button } from '@/lib/components/Button';
import { DiscardChangesDialog } from '@/lib/components/DiscardChangesDialog';
import { FormTextField } from '@/lib/components/FormTextField';
import { Notice } from '@/lib/components/Notice';
import { OfflineBanner } from '@/lib/components/OfflineBanner';
import { ScrollScreen } from '@/lib/components/ScrollScreen';
import { useSnackbar } from '@/lib/components/Snackbar';
import { StackHeader } from '@/lib/components/StackHeader';
import { formatNumber } from '@/lib/format/numbers';

import { useCreateTicket } from './ticket-queries';

const LIMITS = fieldLimits.TicketCreate;

export function NewTicketScreen() {
  return <TicketForm key={useLastUserId()} />;
}

/** Holds the draft above the lock, so that it outlasts the end of the session or of Premium. */
function TicketForm() {
  const { t } = useLingui();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const creation = useCreateTicket();
  const [firstId] = useState(randomUUID);
  const { minLength } = LIMITS.message;
  const maxLength = formatNumber(LIMITS.message.maxLength);

  const schema = v.object({
    subject: v.pipe(v.string(), v.trim(), v.nonEmpty(t`Escribe el asunto.`)),
    message: v.pipe(
      v.string(),
      v.trim(),
      v.minLength(minLength, t`Escribe al menos ${minLength} caracteres.`),
      v.maxLength(LIMITS.message.maxLength, t`Escribe como máximo ${maxLength} caracteres.`),
    ),
  });
  const form = useForm({
    resolver: valibotResolver(schema),
    defaultValues: { subject: '', message: '' },
  });
  const messageLength = formatNumber(useWatch({ control: form.control, name: 'message' }).length);

  // A repeated send keeps its id, so the server stores it once. An edited draft is a new ticket.
  const submitForm = form.handleSubmit(({ subject, message }) => {
    const lastSend = creation.variables ?? { id: firstId, subject, message };
    const isRepeat = lastSend.subject === subject && lastSend.message === message;
    creation.mutate({ id: isRepeat ? lastSend.id : randomUUID(), subject, message });
  });

  useEffect(() => {
    if (creation.isSuccess) {
      showSnackbar(t`Recibimos tu solicitud.`);
      router.dismissTo('/support');
    }
  }, [creation.isSuccess, showSnackbar, t]);

  const header = (
    <>
      <StackHeader title={t`Nueva solicitud`} />
      <OfflineBanner />
    </>
  );
  const footer = (
    <>
      {/* After a 401 the form only shows again with a new session. */}
      {creation.error && !isUnauthorized(creation.error) && (
        <Notice tone="error" message={getErrorMessage(creation.error)} />
      )}
      <Button
        label={t`Enviar`}
        disabled={!isOnline}
        loading={creation.isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <>
      <MembersOnly title={t`Soporte`}>
        <ScrollScreen header={header} footer={footer}>
          <FormTextField
            control={form.control}
            name="subject"
            label={t`Asunto`}
            maxLength={LIMITS.subject.maxLength}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('message')}
          />
          <FormTextField
            control={form.control}
            name="message"
            label={t`Mensaje`}
            hint={t`No incluyas contraseñas ni datos de pago.`}
            counter={`${messageLength}/${maxLength}`}
            multiline
          />
        </ScrollScreen>
      </MembersOnly>
      <DiscardChangesDialog hasChanges={form.formState.isDirty && !creation.isSuccess} />
    </>
  );
}
