// PENDING(calendar)
export function NextEventBanner(): React.ReactNode {
  return null;
}
