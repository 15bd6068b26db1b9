// PENDING(markets)
export function QuoteTicker(): React.ReactNode {
  return null;
}
