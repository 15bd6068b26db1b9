// PENDING(course)
export class BrowserCalendar {}
