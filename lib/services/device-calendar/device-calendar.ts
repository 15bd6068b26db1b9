export interface CalendarEntry {
  title: string;
  startDate: Date;
  endDate: Date;
  notes: string;
}

/** `closed` means that the system's form was dismissed; Android does not say whether it saved. */
export type CalendarResult = 'saved' | 'closed' | 'denied' | 'no_calendar';

/** The phone's own calendar. */
export interface DeviceCalendar {
  /** Asks for permission, then opens the system's form filled with entry. */
  addEntry(entry: CalendarEntry): Promise<CalendarResult>;
  openSettings(): Promise<void>;
}
