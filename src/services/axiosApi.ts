import { type ErrorBody, errorBodySchema } from '@hoopfed/core';
import { type AxiosResponse, create, isAxiosError } from 'axios';

import { type Api, ApiError } from './api';

const DEFAULT_TIMEOUT_MS = 20_000;

const NETWORK_ERROR_BODY: ErrorBody = {
  code: 'network',
  message: 'Can’t reach Hoopfed. Check your connection and try again.',
};

/** Describes a response without an `ErrorBody`, such as a proxy's HTML page. */
function describeStatus(status: number): ErrorBody {
  if (status === 413) return { code: 'too_large', message: 'That upload is too large to send.' };
  return { code: 'unexpected_response', message: 'Hoopfed isn’t answering properly. Try again in a moment.' };
}

function convertToApiError(response: AxiosResponse | undefined): ApiError {
  if (!response?.status) return new ApiError(null, NETWORK_ERROR_BODY);
  const body = errorBodySchema.safeParse(response.data).data ?? describeStatus(response.status);
  const retryAfterSeconds = Number(response.headers['retry-after']) || 0;
  return new ApiError(response.status, body, retryAfterSeconds * 1000);
}

export function createAxiosApi(baseUrl: string): Api {
  const client = create({ baseURL: baseUrl });
  return {
    baseUrl,
    async sendRequest({ method, path, body, token, timeoutMs = DEFAULT_TIMEOUT_MS }) {
      const headers = token ? { Authorization: `Bearer ${token}` } : {};
      const response = await client
        .request({ method, url: path, data: body, headers, timeout: timeoutMs })
        .catch((error: unknown) => {
          throw isAxiosError(error) ? convertToApiError(error.response) : error;
        });
      // A captive portal answers 200 with HTML, which must not count as a delivered request.
      if (response.status !== 204 && typeof response.data !== 'object') throw new ApiError(null, NETWORK_ERROR_BODY);
      return response.data;
    },
  };
}
