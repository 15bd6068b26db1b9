import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { createErrorReply, ErrorReply, FAKE_API_URL, FakeServer } from '@/lib/testing/fake-server';
import { buildUser } from '@/lib/testing/session';

import { ApiClient } from './api-client';

function createClient(server = new FakeServer()) {
  const onReachability = jest.fn();
  const onUnauthorized = jest.fn();
  const api = new ApiClient({ apiUrl: FAKE_API_URL, transport: server, onReachability });
  api.setCredentials({ token: 'current', onUnauthorized });
  return { api, server, onReachability, onUnauthorized };
}

function createFailingClient(error: Error) {
  return createClient(
    new FakeServer().on('get', '/me', () => {
      throw error;
    }),
  );
}

describe('ApiClient', () => {
  it('resolves to the response body', async () => {
    const { api, server } = createClient();
    server.on('get', '/me', () => buildUser());

    await expect(api.get('/me')).resolves.toEqual(buildUser());
  });

  it('sends the token as a bearer header', async () => {
    const { api, server } = createClient();

    await api.get('/health');

    expect(server.getRequests('get', '/health')[0]?.token).toBe('current');
  });

  it('sets a timeout of 15 s', async () => {
    const server = new FakeServer();
    const adapter = jest.spyOn(server, 'adapter');

    await createClient(server).api.get('/health');

    expect((adapter.mock.calls[0]?.[0] as InternalAxiosRequestConfig).timeout).toBe(15_000);
  });

  it("converts the server's error body to an ApiError", async () => {
    const fields = { email: 'Escribe un correo válido.' };
    const { api } = createFailingClient(createErrorReply(422, 'invalid', 'Revisa.', fields));

    await expect(api.get('/me')).rejects.toMatchObject({
      status: 422,
      code: 'invalid',
      userMessage: 'Revisa.',
      fields,
    });
  });

  it.each([
    ['a network error', new AxiosError('Network Error', AxiosError.ERR_NETWORK), 'network_error'],
    ['a timeout', new AxiosError('timeout', AxiosError.ETIMEDOUT), 'timeout'],
    ["a proxy's 502", new ErrorReply(502, '<h1>Bad Gateway</h1>'), 'network_error'],
    ["a captive portal's page", new ErrorReply(200, '<h1>Wi-Fi</h1>'), 'network_error'],
  ])('reports the server unreachable after %s', async (_, error, expectedCode) => {
    const { api, onReachability } = createFailingClient(error);

    await expect(api.get('/me')).rejects.toMatchObject({ code: expectedCode });
    expect(onReachability.mock.calls).toEqual([[false]]);
  });

  it('reports the server reachable when one feature answers 503', async () => {
    const { api, onReachability } = createFailingClient(createErrorReply(503, 'not_available'));

    await expect(api.get('/me')).rejects.toMatchObject({ code: 'not_available' });
    expect(onReachability.mock.calls).toEqual([[true]]);
  });

  it('does not report a cancelled request', async () => {
    const { api, onReachability } = createClient();
    const controller = new AbortController();
    controller.abort();

    await expect(api.get('/health', { signal: controller.signal })).rejects.toThrow('canceled');
    expect(onReachability).not.toHaveBeenCalled();
  });

  it('calls onUnauthorized for a 401', async () => {
    const { api, onUnauthorized } = createFailingClient(createErrorReply(401, 'unauthorized'));

    await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  it('ignores a 401 for an earlier token', async () => {
    const { api, onUnauthorized } = createFailingClient(createErrorReply(401, 'unauthorized'));

    const request = api.get('/me');
    api.setCredentials({ token: 'newer', onUnauthorized });

    await expect(request).rejects.toMatchObject({ status: 401 });
    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  it.each([
    ['/media/cover.webp', `${FAKE_API_URL}/media/cover.webp`],
    ['https://video.example.com/a.mp4', 'https://video.example.com/a.mp4'],
  ])('resolves the URL %s', (url, expectedUrl) => {
    expect(createClient().api.resolveUrl(url)).toBe(expectedUrl);
  });
});

describe('ApiClient with a busy server', () => {
  const busyReply = createErrorReply(503, 'server_busy', 'Intenta de nuevo.');

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function settleRequest(request) {
    const results = Promise.allSettled([request]);
    await jest.runAllTimersAsync();
    return (await results)[0];
  }

  it('sends the request again until it is accepted', async () => {
    const { api, server } = createClient();
    server.on('get', '/me', () => {
      if (server.getRequests('get', '/me').length < 3) throw busyReply;
      return buildUser();
    });

    expect(await settleRequest(api.get('/me'))).toMatchObject({ value: buildUser() });
  });

  it('fails after five retries', async () => {
    const { api, server } = createFailingClient(busyReply);

    const result = await settleRequest(api.get('/me'));

    expect(result).toMatchObject({ reason: { code: 'server_busy' } });
    expect(server.getRequests('get', '/me')).toHaveLength(6);
  });

  it("never retries with a later account's token", async () => {
    const { api, server, onUnauthorized } = createFailingClient(busyReply);

    const request = api.get('/me');
    api.setCredentials({ token: 'later', onUnauthorized });
    await settleRequest(request);

    expect(server.getRequests('get', '/me').map(({ token }) => token)).not.toContain('later');
  });

  it('does not retry an aborted request', async () => {
    const { api, server } = createFailingClient(busyReply);
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 500);

    await settleRequest(api.get('/me', { signal: controller.signal }));

    expect(server.getRequests('get', '/me')).toHaveLength(1);
  });

  it('does not retry another 503', async () => {
    const { api, server } = createFailingClient(createErrorReply(503, 'unavailable', 'Espera.'));

    await settleRequest(api.get('/me'));

    expect(server.getRequests('get', '/me')).toHaveLength(1);
  });
});
