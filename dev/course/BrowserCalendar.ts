import type {
  CalendarEntry,
  CalendarResult,
  DeviceCalendar,
} from '@/lib/services/device-calendar/device-calendar';

/** A browser has no calendar, so a confirmation stands in for the permission and the form. */
export class BrowserCalendar implements DeviceCalendar {
  async addEntry({ title }: CalendarEntry): Promise<CalendarResult> {
    return window.confirm(`¿Permitir que Garita añada «${title}» al calendario?`)
      ? 'saved'
      : 'denied';
  }

  async openSettings(): Promise<void> {
    window.alert('En un teléfono se abren los ajustes del sistema.');
  }
}
