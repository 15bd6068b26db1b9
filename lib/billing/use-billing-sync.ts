// PENDING(billing)
export function useBillingSync(): void {}
