// PENDING(alerts)
export function AlertSettingsSection(): React.ReactNode {
  return null;
}
