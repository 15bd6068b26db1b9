// PENDING(course)
import type { DeviceCalendar } from './device-calendar';

export function createSystemCalendar(): DeviceCalendar {
  return {} as DeviceCalendar;
}
