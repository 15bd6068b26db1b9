import { useLingui } from '@lingui/react/macro';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import { useRequestPushPermission } from '@/lib/alerts/use-push-permission';
import { useSnackbar } from '@/lib/components/Snackbar';
import { useServices } from '@/lib/services/ServicesProvider';
import { useSetting } from '@/lib/storage/settings';

import { getAdvanceTime } from './reconcile-notifications';
import {
  addReminder,
  DEFAULT_MINUTES_BEFORE,
  hasReminder,
  reminderListSetting,
  removeReminder,
  type ReminderEvent,
} from './reminder-list';

/** A device without a vibration motor rejects, which must not affect the bell. */
function ignoreHapticsError() {}

/** Only edits the stored list; `useRemindersSync` then schedules and uploads the change. */
export function useReminderToggle(event: ReminderEvent) {
  const { t } = useLingui();
  const { push } = useServices();
  const showSnackbar = useSnackbar();
  const requestPermission = useRequestPushPermission();
  const [list, setList] = useSetting(reminderListSetting);
  const isEnabled = hasReminder(list, event.id);

  async function enableReminder() {
    const minutesBefore = DEFAULT_MINUTES_BEFORE;
    const reminder = { event, minutesBefore };
    setList(addReminder(list, reminder));
    notificationAsync(NotificationFeedbackType.Success).catch(ignoreHapticsError);

    if (!(await requestPermission())) {
      showSnackbar(t`Guardado. Activa las notificaciones para recibir el aviso.`, {
        label: t`Ajustes`,
        onPress: () => void push.openNotificationSettings(),
      });
    } else if (getAdvanceTime(reminder) > new Date()) {
      showSnackbar(t`Te avisamos ${minutesBefore} minutos antes.`);
    } else {
      showSnackbar(t`Faltan menos de ${minutesBefore} minutos. Te avisamos a la hora del evento.`);
    }
  }

  function disableReminder() {
    setList(removeReminder(list, event.id));
    selectionAsync().catch(ignoreHapticsError);
    showSnackbar(t`Recordatorio eliminado.`);
  }

  return { isEnabled, toggleReminder: isEnabled ? disableReminder : enableReminder };
}
