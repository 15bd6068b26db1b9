// PENDING(alerts)
export function ReminderButton(_props: { event: { id: string } }): React.ReactNode {
  return null;
}
