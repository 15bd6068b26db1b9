// PENDING(assistant)
export function useGlossarySync(): void {}
