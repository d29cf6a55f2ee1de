import { AxiosError, HttpStatusCode, isAxiosError } from 'axios';

export type ApiErrorKind = 'offline' | 'timeout' | 'server' | 'notFound';

export class ApiError extends Error {
  readonly kind: ApiErrorKind;

  constructor(kind: ApiErrorKind, cause?: unknown) {
    super(`API request failed: kind=${kind}`, { cause });
    this.name = 'ApiError';
    this.kind = kind;
  }
}

export function getApiErrorKind(error: unknown): ApiErrorKind {
  return error instanceof ApiError ? error.kind : 'server';
}

/** Classifies a failed request. A reply that fails validation counts as a server error. */
export function classifyRequestError(error: unknown): ApiErrorKind {
  if (!isAxiosError(error)) {
    return 'server';
  }
  if (error.code === AxiosError.ETIMEDOUT) {
    return 'timeout';
  }
  if (!error.response) {
    return 'offline';
  }
  return error.response.status === HttpStatusCode.NotFound ? 'notFound' : 'server';
}
