// PENDING(lead)
export function useSnapshotsSync(): void {}
