// PENDING(billing)
export interface BillingService {}
