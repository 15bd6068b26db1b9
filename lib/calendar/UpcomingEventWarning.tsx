// PENDING(calendar)
export function UpcomingEventWarning(_props: { currencies: string[] }): React.ReactNode {
  return null;
}
