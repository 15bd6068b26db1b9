import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

/** Polls until `getValue` returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Promise<Value> | Value,
  timeoutMs = 30_000,
): Promise<NonNullable<Value>> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
}
