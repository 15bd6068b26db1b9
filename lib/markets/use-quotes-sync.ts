// PENDING(markets)
export function useQuotesSync(): void {}
