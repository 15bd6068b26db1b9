import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';

import { ListRow } from '@/lib/components/ListRow';

import { useTicketsQuery } from './ticket-queries';

export function SupportRow() {
  const { t } = useLingui();
  const tickets = useTicketsQuery().data ?? [];
  const answeredCount = tickets.filter(({ status }) => status === 'answered').length;
  return (
    <ListRow
      icon="life-buoy"
      title={t`Soporte`}
      subtitle={
        answeredCount > 0
          ? plural(answeredCount, {
              one: '# solicitud respondida',
              other: '# solicitudes respondidas',
            })
          : undefined
      }
      onPress={() => router.navigate('/support')}
    />
  );
}
