// PENDING(billing)
import type { BillingService } from './billing-service';

export function createStoreBilling(): BillingService {
  return {} as BillingService;
}
