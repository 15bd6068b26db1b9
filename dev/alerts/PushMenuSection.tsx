// PENDING(alerts)
export function PushMenuSection(_props: { push: import('./FakePush').FakePush }): React.ReactNode {
  return null;
}
