import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { getErrorMessage } from '@/lib/api/api-error';
import { Button } from '@/lib/components/Button';
import { ListGroup } from '@/lib/components/ListGroup';
import { ListRow } from '@/lib/components/ListRow';
import { Notice } from '@/lib/components/Notice';
import { Sheet } from '@/lib/components/Sheet';
import { useSnackbar } from '@/lib/components/Snackbar';
import { Text } from '@/lib/components/Text';

import { type ReportReason, useReportAnswerMutation } from './assistant-queries';

const REASONS: { value: ReportReason; label: MessageDescriptor }[] = [
  { value: 'incorrect', label: msg`Es incorrecta o confusa` },
  { value: 'advice', label: msg`Recomienda comprar o vender` },
  { value: 'offensive', label: msg`Es ofensiva o inapropiada` },
  { value: 'other', label: msg`Otro motivo` },
];

interface ReportSheetProps {
  answerId: string | null;
  onClose: () => void;
}

export function ReportSheet({ answerId, onClose }: ReportSheetProps) {
  const { t } = useLingui();
  const showSnackbar = useSnackbar();
  const mutation = useReportAnswerMutation();
  const [reason, setReason] = useState<ReportReason | null>(null);

  function closeSheet() {
    setReason(null);
    mutation.reset();
    onClose();
  }

  function sendReport() {
    if (answerId === null || reason === null) return;
    const onSuccess = () => {
      closeSheet();
      showSnackbar(t`Gracias. El equipo editorial revisará la respuesta.`);
    };
    mutation.mutate({ messageId: answerId, reason }, { onSuccess });
  }

  const footer = (
    <>
      {mutation.error && <Notice tone="error" message={getErrorMessage(mutation.error)} />}
      <Button
        label={t`Enviar reporte`}
        disabled={reason === null}
        loading={mutation.isPending}
        onPress={sendReport}
      />
    </>
  );

  return (
    <Sheet
      visible={answerId !== null}
      title={t`Reportar respuesta`}
      footer={footer}
      onClose={closeSheet}
    >
      <Text color="textSecondary">
        {t`El equipo editorial verá esta pregunta y su respuesta, sin tu nombre.`}
      </Text>
      <ListGroup>
        {REASONS.map(({ value, label }) => (
          <ListRow
            key={value}
            title={t(label)}
            checked={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
