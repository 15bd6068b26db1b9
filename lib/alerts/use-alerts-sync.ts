// PENDING(alerts)
export function useAlertsSync(): void {}
