// PENDING(assistant)
export function GlossaryTermSheet(_props: {
  termId: string | null;
  onClose: () => void;
}): React.ReactNode {
  return null;
}
