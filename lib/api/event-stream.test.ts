import fc from 'fast-check';

import type { StreamResponse, Transport } from '@/lib/services/transport/transport';
import { FakeServer } from '@/lib/testing/fake-server';
import { FakeStream } from '@/lib/testing/fake-stream';

import { readEventStream, REQUEST_TIMEOUT_MS, STALL_TIMEOUT_MS } from './event-stream';

function openStream(overrides: Partial<StreamResponse> | 'no response' = {}) {
  const stream = new FakeStream();
  const controller = new AbortController();
  const events: unknown[] = [];
  const transport: Transport = new FakeServer();
  jest.spyOn(transport, 'fetchStream').mockImplementation((_, { signal }) => {
    signal.addEventListener('abort', () => stream.fail());
    if (overrides === 'no response') return new Promise(() => {});
    const body = { getReader: () => stream };
    return Promise.resolve({ status: 200, body, json: async () => null, ...overrides });
  });
  const outcome = readEventStream(transport, {
    url: '/stream',
    method: 'GET',
    headers: {},
    signal: controller.signal,
    onEvent: (event) => events.push(event),
  }).catch((error: unknown) => error);
  return { stream, controller, events, outcome };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('readEventStream', () => {
  it('yields the same events wherever the bytes are split', async () => {
    const texts = fc.array(fc.string({ unit: 'grapheme' }), { maxLength: 4 });
    const chunkSizes = fc.integer({ min: 1, max: 16 });
    const lineEndings = fc.constantFrom('\n', '\r\n');

    await fc.assert(
      fc.asyncProperty(texts, chunkSizes, lineEndings, async (values, chunkSize, lineEnding) => {
        const { stream, events, outcome } = openStream();
        const frames = values.map((text) => `: ping\ndata: ${JSON.stringify({ text })}\n\n`);
        const bytes = new TextEncoder().encode(frames.join('').replaceAll('\n', lineEnding));
        for (let offset = 0; offset < bytes.length; offset += chunkSize) {
          stream.sendBytes(bytes.slice(offset, offset + chunkSize));
        }
        stream.close();

        await outcome;
        expect(events).toEqual(values.map((text) => ({ text })));
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  it("rejects with the server's error for an error status", async () => {
    const body = { code: 'limit_reached', detail: 'Limit reached', message: 'Vuelve mañana.' };
    const { outcome } = openStream({ status: 429, json: async () => body });

    expect(await outcome).toMatchObject({ status: 429, userMessage: 'Vuelve mañana.' });
  });

  it('rejects with a network error when the connection drops', async () => {
    const { stream, outcome } = openStream();

    stream.fail();

    expect(await outcome).toMatchObject({ code: 'network_error' });
  });

  it('times out when no response arrives', async () => {
    const { outcome } = openStream('no response');

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await outcome).toMatchObject({ code: 'timeout' });
  });

  it('aborts the request when the stream stalls', async () => {
    const { stream, outcome } = openStream();

    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

    expect(await outcome).toMatchObject({ code: 'timeout' });
    expect(stream.isOpen).toBe(false);
  });

  it('restarts the stall timeout with each chunk', async () => {
    const { stream } = openStream();

    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
    stream.send({ type: 'heartbeat' });
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);

    expect(stream.isOpen).toBe(true);
  });

  it('resolves when the caller aborts it', async () => {
    const { controller, outcome } = openStream();

    controller.abort();

    expect(await outcome).toBeUndefined();
  });
});
