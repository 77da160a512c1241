import type { ErrorBody } from '@hoopfed/core';

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: unknown;
  token?: string;
  timeoutMs?: number;
}

export interface Api {
  baseUrl: string;
  /** Resolves with the JSON reply and rejects with an `ApiError`. */
  sendRequest<Reply>(request: ApiRequest): Promise<Reply>;
}

/** `message` is user-facing text. */
export class ApiError extends Error {
  /** Null when no response arrived. */
  readonly status: number | null;
  readonly code: string;
  readonly fieldErrors: Record<string, string>;
  readonly retryAfterMs: number;

  constructor(status: number | null, body: ErrorBody, retryAfterMs = 0) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.fieldErrors = body.fieldErrors ?? {};
    this.retryAfterMs = retryAfterMs;
  }

  get isNetworkError(): boolean {
    return this.status === null;
  }

  get isRetryable(): boolean {
    return this.status === null || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}
