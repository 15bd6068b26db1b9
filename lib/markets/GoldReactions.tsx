// PENDING(markets)
export function GoldReactions(_props: { eventId: string }): React.ReactNode {
  return null;
}
