import { createParser } from 'eventsource-parser';

import type { StreamRequest, Transport } from '@/lib/services/transport/transport';

import { createNetworkError, createResponseError, createTimeoutError } from './api-error';

export const REQUEST_TIMEOUT_MS = 15_000;

/** The server sends a heartbeat every 15 s, so this tolerates one that is lost. */
export const STALL_TIMEOUT_MS = 40_000;

interface EventStreamOptions<Event> extends Omit<StreamRequest, 'signal'> {
  url: string;
  signal?: AbortSignal;
  onEvent: (event: Event) => void;
}

/**
 * Calls onEvent with the JSON data of each server-sent event. Resolves when the server ends the
 * stream or signal aborts it, and rejects with an ApiError when it fails or stalls.
 */
export async function readEventStream<Event>(
  transport: Transport,
  { url, signal, onEvent, ...request }: EventStreamOptions<Event>,
): Promise<void> {
  if (signal?.aborted) return;

  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  signal?.addEventListener('abort', abortRequest);

  const parser = createParser({ onEvent: ({ data }) => onEvent(JSON.parse(data) as Event) });
  const decoder = new TextDecoder();

  try {
    const response = await waitForNetwork(
      transport.fetchStream(url, { ...request, signal: controller.signal }),
      REQUEST_TIMEOUT_MS,
    );
    if (response.status !== 200 || response.body === null) {
      const body = await waitForNetwork(response.json(), REQUEST_TIMEOUT_MS).catch(() => null);
      throw createResponseError(response.status, body);
    }

    const reader = response.body.getReader();
    while (true) {
      const { done, value } = await waitForNetwork(reader.read(), STALL_TIMEOUT_MS);
      if (done || signal?.aborted) return;
      parser.feed(decoder.decode(value, { stream: true }));
    }
  } catch (error) {
    if (!signal?.aborted) throw error;
  } finally {
    signal?.removeEventListener('abort', abortRequest);
    abortRequest();
  }
}

/** Gives a network operation a timeout, which expo/fetch lacks, and makes its failure an ApiError. */
function waitForNetwork<Result>(operation: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(createTimeoutError(timeoutMs)), timeoutMs);
    operation
      .then(resolve, (error: unknown) => reject(createNetworkError(String(error))))
      .finally(() => clearTimeout(timer));
  });
}
