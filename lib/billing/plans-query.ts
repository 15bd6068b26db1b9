import { useQuery } from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/api-client';
import { useApi } from '@/lib/api/DataProvider';
import type { BillingPlan, BillingService } from '@/lib/services/billing/billing-service';
import { useServices } from '@/lib/services/ServicesProvider';

/** The plans on sale. An empty list means that purchases are not available. */
export function usePlansQuery() {
  const api = useApi();
  const { billing } = useServices();
  return useQuery({ queryKey: ['memory', 'plans'], queryFn: () => fetchPlans(api, billing) });
}

async function fetchPlans(api: ApiClient, billing: BillingService): Promise<BillingPlan[]> {
  if (!billing.store) return [];
  const [{ items: stores }, plans] = await Promise.all([
    api.get('/billing/stores'),
    billing.getPlans(),
  ]);
  // A store whose receipts the server cannot verify would charge for nothing.
  return stores.includes(billing.store) ? plans : [];
}
