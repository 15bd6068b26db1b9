import { AxiosError, type AxiosInstance, create as createAxios, isAxiosError } from 'axios';

import type { Transport } from '@/lib/services/transport/transport';

import {
  ApiError,
  createNetworkError,
  createResponseError,
  createTimeoutError,
  hasErrorCode,
  isUnauthorized,
} from './api-error';
import type { ApiUrl, HttpMethod, RequestParameters, ResponseBody } from './api-types';
import { calculateRetryDelay } from './backoff';
import { readEventStream, REQUEST_TIMEOUT_MS } from './event-stream';

const MAX_BUSY_RETRY_COUNT = 5;

interface CommonOptions {
  signal?: AbortSignal;
  /** Replaces the current session's token for this request. */
  token?: string;
  /** False fails at once on a busy server, whose retries can take a minute. */
  retriesWhenBusy?: boolean;
}

interface UntypedOptions extends CommonOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

/** The options argument is optional only when the operation requires no parameter. */
type RequestFunction<Method extends HttpMethod> = <Url extends ApiUrl<Method>>(
  url: Url,
  ...options: object extends RequestParameters<Method, Url>
    ? [(RequestParameters<Method, Url> & CommonOptions)?]
    : [RequestParameters<Method, Url> & CommonOptions]
) => Promise<ResponseBody<Method, Url>>;

interface StreamOptions<Event> {
  /** Makes the request a POST with this JSON body. */
  body?: object;
  signal?: AbortSignal;
  onEvent: (event: Event) => void;
}

interface Credentials {
  token: string;
  /** Called when the server answers 401 to a request that carried token. */
  onUnauthorized: () => void;
}

interface ApiClientOptions {
  apiUrl: string;
  transport: Transport;
  /** Called after each request with whether the API answered it. */
  onReachability: (isReachable: boolean) => void;
}

/** Calls the API with types from its OpenAPI schema. Every failure is an ApiError. */
export class ApiClient {
  readonly get = this.createRequestFunction('get');
  readonly post = this.createRequestFunction('post');
  readonly put = this.createRequestFunction('put');
  readonly patch = this.createRequestFunction('patch');
  readonly delete = this.createRequestFunction('delete');

  private readonly options: ApiClientOptions;
  private readonly axios: AxiosInstance;
  private credentials: Credentials | null = null;

  constructor(options: ApiClientOptions) {
    this.options = options;
    this.axios = createAxios({
      adapter: options.transport.adapter,
      baseURL: options.apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      // FastAPI reads a list as a repeated key, without brackets.
      paramsSerializer: { indexes: null },
      transitional: { clarifyTimeoutError: true },
    });
  }

  setCredentials(credentials: Credentials | null): void {
    this.credentials = credentials;
  }

  /** Makes a server-relative URL, such as a cover's, absolute. An absolute URL is unchanged. */
  resolveUrl(url: string): string {
    return this.axios.getUri({ url });
  }

  /** Reports through onReachability whether the server answers. Never rejects. */
  async probeServer(): Promise<void> {
    await this.get('/health').catch(() => undefined);
  }

  /** Reads a stream of server-sent JSON events until it ends or signal aborts it. */
  async streamEvents<Event>(
    url: ApiUrl<'get'> | ApiUrl<'post'>,
    { body, signal, onEvent }: StreamOptions<Event>,
  ): Promise<void> {
    const token = this.credentials?.token;
    try {
      await readEventStream(this.options.transport, {
        url: this.resolveUrl(url),
        method: body ? 'POST' : 'GET',
        headers: {
          Accept: 'text/event-stream',
          ...(body && { 'Content-Type': 'application/json' }),
          ...createAuthorizationHeader(token),
        },
        body: body && JSON.stringify(body),
        signal,
        onEvent,
      });
    } catch (error) {
      if (error instanceof ApiError) {
        // A proxy can break streams while ordinary requests work, so ask before going offline.
        if (error.isConnectionError) void this.probeServer();
        this.reportUnauthorized(error, token);
      }
      throw error;
    }
  }

  private createRequestFunction<Method extends HttpMethod>(method: Method) {
    const sendRequest = (
      url: string,
      { token = this.credentials?.token, ...options }: UntypedOptions = {},
    ) => this.retryWhileBusy(method, url, { ...options, token });
    return sendRequest as RequestFunction<Method>;
  }

  /** A busy server has not run the request, so sending it again is safe for every method. */
  private async retryWhileBusy(
    method: HttpMethod,
    urlTemplate: string,
    { retriesWhenBusy = true, ...options }: UntypedOptions,
  ): Promise<unknown> {
    const maxRetryCount = retriesWhenBusy ? MAX_BUSY_RETRY_COUNT : 0;
    for (let retryCount = 0; ; retryCount += 1) {
      try {
        return await this.sendRequest(method, urlTemplate, options);
      } catch (error) {
        if (!hasErrorCode(error, 'server_busy') || retryCount === maxRetryCount) throw error;
        await new Promise((resolve) => setTimeout(resolve, calculateRetryDelay(retryCount)));
      }
    }
  }

  private async sendRequest(
    method: HttpMethod,
    urlTemplate: string,
    { path = {}, query, body, signal, token }: UntypedOptions,
  ): Promise<unknown> {
    try {
      const response = await this.axios.request<unknown>({
        method,
        url: fillUrlTemplate(urlTemplate, path),
        params: query,
        data: body,
        headers: createAuthorizationHeader(token),
        signal,
      });
      // axios leaves a body that is not JSON, such as a captive portal's page, as a string.
      if (typeof response.data === 'string' && response.data !== '') {
        throw new AxiosError(`The response to ${urlTemplate} is not JSON`);
      }
      this.options.onReachability(true);
      return response.data === '' ? undefined : response.data;
    } catch (cause) {
      if (!isAxiosError(cause) || cause.code === AxiosError.ERR_CANCELED) throw cause;
      const error = convertAxiosError(cause);
      this.options.onReachability(!error.isConnectionError);
      this.reportUnauthorized(error, token);
      throw error;
    }
  }

  private reportUnauthorized(error: ApiError, requestToken: string | undefined): void {
    // A late 401 for an earlier session's token must not end the current session.
    if (isUnauthorized(error) && requestToken === this.credentials?.token) {
      this.credentials?.onUnauthorized();
    }
  }
}

export function createAuthorizationHeader(token?: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function fillUrlTemplate(template: string, values: Record<string, string | number>): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(values[name])),
  );
}

function convertAxiosError(error: AxiosError): ApiError {
  if (error.response) return createResponseError(error.response.status, error.response.data);
  if (error.code === AxiosError.ETIMEDOUT) return createTimeoutError(REQUEST_TIMEOUT_MS);
  return createNetworkError(error.message);
}
