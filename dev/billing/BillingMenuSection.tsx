// PENDING(billing)
export function BillingMenuSection(_props: {
  billing: import('./FakeBilling').FakeBilling;
}): React.ReactNode {
  return null;
}
