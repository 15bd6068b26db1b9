// PENDING(course)
export interface DeviceCalendar {}
