// PENDING(calendar)
export function useCalendarSync(): void {}
