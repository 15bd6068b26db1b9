const STALE_QUOTE_AGE_MS = 15 * 60 * 1000;

export function isQuoteStale(quote: { asOf: string }, now: Date): boolean {
  return now.getTime() - Date.parse(quote.asOf) > STALE_QUOTE_AGE_MS;
}
