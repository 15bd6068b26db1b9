import { t } from '@lingui/core/macro';
import * as v from 'valibot';

const errorBodySchema = v.object({
  code: v.string(),
  detail: v.string(),
  message: v.string(),
  fields: v.nullish(v.record(v.string(), v.string())),
});

const GATEWAY_STATUSES = [502, 503, 504];

interface ApiErrorProperties {
  status: number | null;
  code: string;
  detail: string;
  userMessage: string;
  fields?: Record<string, string> | null;
}

/** A failed request. `message` is technical English; `userMessage` is for the screen. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** The HTTP status, or null when no response came from the API. */
  readonly status: number | null;
  readonly code: string;
  readonly userMessage: string;
  /** A Spanish sentence for each rejected field of the request. */
  readonly fields: Record<string, string>;

  constructor({ status, code, detail, userMessage, fields }: ApiErrorProperties) {
    super(detail);
    this.status = status;
    this.code = code;
    this.userMessage = userMessage;
    this.fields = fields ?? {};
  }

  get isConnectionError(): boolean {
    return this.status === null;
  }
}

export function createNetworkError(detail: string): ApiError {
  return new ApiError({
    status: null,
    code: 'network_error',
    detail,
    userMessage: t`No pudimos conectar. Revisa tu conexión e intenta de nuevo.`,
  });
}

export function createTimeoutError(timeoutMs: number): ApiError {
  return new ApiError({
    status: null,
    code: 'timeout',
    detail: `The server sent nothing for ${timeoutMs} ms`,
    userMessage: t`El servidor tardó demasiado en responder. Intenta de nuevo.`,
  });
}

/** Converts an error response, which may come from a proxy and lack the API's error shape. */
export function createResponseError(status: number, body: unknown): ApiError {
  const result = v.safeParse(errorBodySchema, body);
  if (result.success) {
    const { message, ...properties } = result.output;
    return new ApiError({ ...properties, status, userMessage: message });
  }
  if (GATEWAY_STATUSES.includes(status)) {
    return createNetworkError(`A gateway answered with status ${status}`);
  }
  return new ApiError({
    status,
    code: 'unexpected_response',
    detail: `The response with status ${status} has no error body`,
    userMessage: getDefaultMessage(),
  });
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

/** Returns the Spanish sentence to show for any error. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.userMessage : getDefaultMessage();
}

function getDefaultMessage(): string {
  return t`Algo salió mal. Intenta de nuevo.`;
}
