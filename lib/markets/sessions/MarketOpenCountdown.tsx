// PENDING(lead)
export function MarketOpenCountdown(): React.ReactNode {
  return null;
}
