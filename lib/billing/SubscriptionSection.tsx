// PENDING(billing)
export function SubscriptionSection(): React.ReactNode {
  return null;
}
