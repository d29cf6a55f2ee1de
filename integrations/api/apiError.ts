import { HttpStatusCode, isAxiosError } from 'axios';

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

/**
 * Classifies a request that failed before its timeout. A reply that fails validation is a server
 * error, and so is a 404 from a path without an id, which always exists.
 */
export function classifyRequestError(error: unknown, hasPathId: boolean): ApiErrorKind {
  if (!isAxiosError(error)) {
    return 'server';
  }
  if (!error.response) {
    return 'offline';
  }
  return hasPathId && error.response.status === HttpStatusCode.NotFound ? 'notFound' : 'server';
}
