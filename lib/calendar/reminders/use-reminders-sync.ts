// PENDING(alerts)
export function useRemindersSync(): void {}
