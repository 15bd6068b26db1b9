import { useLingui } from '@lingui/react/macro';

import { Agenda } from '@/lib/calendar/Agenda';
import { Screen } from '@/lib/components/Screen';

import { TabHeader } from './TabHeader';

export function CalendarScreen() {
  const { t } = useLingui();
  return (
    <Screen header={<TabHeader title={t`Calendario`} />}>
      <Agenda />
    </Screen>
  );
}
