// PENDING(billing)
/** True while the cached entitlement's expiresAt is in the future. */
export function usePremiumAccess(): boolean {
  return false;
}
