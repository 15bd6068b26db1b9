import { AxiosError, type AxiosAdapter } from 'axios';

import type { ApiUrl, HttpMethod, RequestParameters, ResponseBody } from '@/lib/api/api-types';
import type { LiveUpdate } from '@/lib/api/live-updates';
import type { StreamRequest, StreamResponse, Transport } from '@/lib/services/transport/transport';

import { FakeStream } from './fake-stream';

export const FAKE_API_URL = 'https://api.garita.test';

export interface FakeRequest<Body = unknown> {
  method: string;
  pathname: string;
  path: Record<string, string>;
  query: Record<string, unknown>;
  body: Body;
  token: string | null;
}

type RequestOf<Method extends HttpMethod, Url extends ApiUrl<Method>> = FakeRequest<
  RequestParameters<Method, Url>['body']
>;

interface Route {
  method: string;
  urlTemplate: string;
  handler: (request: FakeRequest, stream: FakeStream) => unknown;
}

/** Thrown by a handler to answer with this status and body. */
export class ErrorReply extends Error {
  constructor(
    readonly status: number,
    readonly body: unknown,
  ) {
    super(`Status ${status}`);
  }
}

export function createErrorReply(
  status: number,
  code: string,
  message = 'El servidor rechazó la solicitud.',
  fields?: Record<string, string>,
): ErrorReply {
  return new ErrorReply(status, { code, detail: code, message, fields });
}

/** An in-memory Transport. A route without a handler answers 404; the last handler added wins. */
export class FakeServer implements Transport {
  private readonly routes: Route[] = [];
  private readonly requests: FakeRequest[] = [];
  private readonly streams: { pathname: string; stream: FakeStream }[] = [];
  private readonly networkListeners = new Set<(hasNetwork: boolean) => void>();
  private readonly revokedTokens = new Set<string | null>();
  private hasNetwork = true;
  private isReachable = true;
  private isStalled = false;

  constructor() {
    this.addRoute('get', '/health', () => ({ status: 'ok' }));
    this.addRoute('post', '/auth/sign-out', () => undefined);
    this.addRoute('get', '/updates/stream', (_, stream) => stream.send({ type: 'ready' }));
  }

  on<Method extends HttpMethod, Url extends ApiUrl<Method>>(
    method: Method,
    url: Url,
    handler: (
      request: RequestOf<Method, Url>,
    ) => ResponseBody<Method, Url> | Promise<ResponseBody<Method, Url>>,
  ): this {
    return this.addRoute(method, url, handler as Route['handler']);
  }

  /** Handles a POST that answers with events. The stream stays open until the test ends it. */
  onStream<Url extends ApiUrl<'post'>>(
    url: Url,
    handler: (request: RequestOf<'post', Url>, stream: FakeStream) => void,
  ): this {
    return this.addRoute('post', url, handler as Route['handler']);
  }

  /** Returns the requests that reached the server, oldest first. */
  getRequests<Method extends HttpMethod, Url extends ApiUrl<Method>>(method: Method, url: Url) {
    return this.requests.flatMap((request) => {
      const path = request.method === method && matchUrlTemplate(url, request.pathname);
      return path ? [{ ...request, path } as RequestOf<Method, Url>] : [];
    });
  }

  getUpdateStreams(): FakeStream[] {
    return this.streams
      .filter(({ pathname, stream }) => pathname === '/updates/stream' && stream.isOpen)
      .map(({ stream }) => stream);
  }

  sendUpdate(update: LiveUpdate): void {
    this.getUpdateStreams().forEach((stream) => stream.send(update));
  }

  /** Airplane mode. */
  setOffline(isOffline: boolean): void {
    this.hasNetwork = !isOffline;
    this.setUnreachable(isOffline);
    this.networkListeners.forEach((listener) => listener(this.hasNetwork));
  }

  /** The phone keeps its network, but no request gets an answer. */
  setUnreachable(isUnreachable: boolean): void {
    this.isReachable = !isUnreachable;
    if (isUnreachable) this.streams.forEach(({ stream }) => stream.fail());
  }

  /** The server accepts each request and never answers it. */
  setStalled(isStalled: boolean): void {
    this.isStalled = isStalled;
  }

  /** Answers 401 to every later request that carries token. */
  revokeToken(token: string): void {
    this.revokedTokens.add(token);
  }

  subscribeToNetwork(listener: (hasNetwork: boolean) => void): () => void {
    listener(this.hasNetwork);
    this.networkListeners.add(listener);
    return () => this.networkListeners.delete(listener);
  }

  readonly adapter: AxiosAdapter = async (config) => {
    if (this.isStalled) {
      await new Promise((resolve) => setTimeout(resolve, config.timeout));
      throw new AxiosError(`Timeout of ${config.timeout} ms exceeded`, AxiosError.ETIMEDOUT);
    }
    const { status, body } = await this.handleRequest({
      method: config.method ?? 'get',
      pathname: config.url ?? '',
      query: config.params ?? {},
      body: config.data,
      authorization: config.headers.get('Authorization'),
    });
    const data = body === undefined ? '' : JSON.stringify(body);
    const response = { status, statusText: '', headers: {}, data, config };
    if (status < 400) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  async fetchStream(url: string, request: StreamRequest): Promise<StreamResponse> {
    if (this.isStalled) return new Promise(() => {});
    const pathname = url.slice(FAKE_API_URL.length);
    const stream = new FakeStream();
    request.signal.addEventListener('abort', () => stream.fail());
    this.streams.push({ pathname, stream });

    const { status, body } = await this.handleRequest(
      {
        method: request.method.toLowerCase(),
        pathname,
        query: {},
        body: request.body,
        authorization: request.headers.Authorization,
      },
      stream,
    );
    return {
      status: status < 400 ? 200 : status,
      body: { getReader: () => stream },
      json: async () => body,
    };
  }

  private addRoute(method: string, urlTemplate: string, handler: Route['handler']): this {
    this.routes.unshift({ method, urlTemplate, handler });
    return this;
  }

  private async handleRequest(
    { authorization, body, ...target }: RawRequest,
    stream = new FakeStream(),
  ): Promise<{ status: number; body: unknown }> {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);

    const request: FakeRequest = {
      ...target,
      path: {},
      body: body && JSON.parse(body),
      token: typeof authorization === 'string' ? authorization.replace('Bearer ', '') : null,
    };
    this.requests.push(request);
    if (this.revokedTokens.has(request.token)) return createErrorReply(401, 'unauthorized');

    for (const { method, urlTemplate, handler } of this.routes) {
      const path = method === request.method && matchUrlTemplate(urlTemplate, request.pathname);
      if (!path) continue;
      try {
        const reply = await handler({ ...request, path }, stream);
        return { status: reply === undefined ? 204 : 200, body: reply };
      } catch (error) {
        if (error instanceof ErrorReply) return error;
        throw error;
      }
    }
    return createErrorReply(404, 'not_found');
  }
}

interface RawRequest extends Pick<FakeRequest, 'method' | 'pathname' | 'query'> {
  body: string | undefined;
  authorization: unknown;
}

/** Returns the values of the template's parameters, or null when pathname does not match. */
function matchUrlTemplate(template: string, pathname: string): Record<string, string> | null {
  const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(pathname);
  return match && { ...match.groups };
}
