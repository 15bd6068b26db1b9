import type { Schemas } from '@/lib/api/api-types';

export type Entitlement = Schemas['EntitlementResponse'];

/** Ignores `tier`, which is as old as the cached reply. */
export function hasPremiumAccess(entitlement: Entitlement | undefined, nowMs: number): boolean {
  return Boolean(entitlement?.expiresAt && Date.parse(entitlement.expiresAt) > nowMs);
}
