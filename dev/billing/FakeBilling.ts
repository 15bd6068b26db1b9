// PENDING(billing)
export class FakeBilling {}
