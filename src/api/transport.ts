import { ERROR_CODES } from '@domain/errorCodes';
import { FORMAT_VERSION, FORMAT_VERSION_HEADER } from '@domain/syncProtocol';
import {
  create as createAxios,
  type AxiosAdapter,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { z } from 'zod';

import { AppError } from './appError';

const DEFAULT_TIMEOUT_MS = 20_000;

const errorBodySchema = z.object({
  code: z.enum(ERROR_CODES),
  details: z.record(z.string(), z.unknown()).optional(),
});

/** Resolves with the body of a 2xx response, and rejects with an `AppError` otherwise. */
export type Transport = <Body>(config: AxiosRequestConfig) => Promise<Body>;

/** A download asks for bytes, and then receives its JSON error body as bytes too. */
function readErrorBody({ data, headers, config }: AxiosResponse<unknown>): unknown {
  const isJson = String(headers['content-type']).startsWith('application/json');
  if (config.responseType !== 'arraybuffer' || !isJson) return data;
  return JSON.parse(new TextDecoder().decode(data as ArrayBuffer));
}

function createResponseError(response: AxiosResponse<unknown>): AppError {
  const { status } = response;
  // A proxy in front of the server answers without an error code.
  const { code, details } = errorBodySchema
    .catch({ code: status >= 500 ? 'SERVER_BUSY' : 'INTERNAL_ERROR' })
    .parse(readErrorBody(response));
  return new AppError(code, `Request failed with status ${status} and code ${code}`, {
    status,
    details,
  });
}

export function createTransport(baseURL: string, adapter?: AxiosAdapter): Transport {
  const axios = createAxios({
    baseURL,
    adapter,
    headers: { [FORMAT_VERSION_HEADER]: FORMAT_VERSION },
    timeout: DEFAULT_TIMEOUT_MS,
    validateStatus: null,
  });
  return async <Body>(config: AxiosRequestConfig) => {
    const response = await axios.request<Body>(config).catch(() => {
      // The axios error is not kept as `cause`: it holds the request body and the access token.
      throw new AppError('OFFLINE', 'The request got no response');
    });
    if (response.status >= 300) throw createResponseError(response);
    return response.data;
  };
}
