import type { AxiosRequestConfig } from 'axios';

import type {
  HttpMethod,
  PathWith,
  RequestOptions,
  RequestParameters,
  ResponseBody,
} from './operations';
import type { Transport } from './transport';

const FILE_TIMEOUT_MS = 180_000;

type JsonRequest<Method extends HttpMethod> = <Path extends PathWith<Method>>(
  path: Path,
  options?: RequestOptions<Path, Method>,
) => Promise<ResponseBody<Path, Method>>;

/** Paths are those of `openapi.json`, such as `/members/{id}`. Every call rejects with `AppError`. */
export interface HttpClient {
  get: JsonRequest<'get'>;
  post: JsonRequest<'post'>;
  patch: JsonRequest<'patch'>;
  delete: JsonRequest<'delete'>;
  download<Path extends PathWith<'get'>>(
    path: Path,
    options?: RequestParameters<Path, 'get'>,
  ): Promise<Uint8Array>;
  upload<Path extends PathWith<'post'>>(
    path: Path,
    bytes: Uint8Array,
    options?: RequestParameters<Path, 'post'>,
  ): Promise<ResponseBody<Path, 'post'>>;
}

interface UntypedOptions {
  path?: Record<string, unknown>;
  query?: unknown;
  body?: unknown;
  timeoutMs?: number;
}

function createConfig(
  method: HttpMethod,
  pathTemplate: string,
  options: UntypedOptions = {},
): AxiosRequestConfig {
  const url = pathTemplate.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(options.path?.[name])),
  );
  return { method, url, params: options.query, data: options.body, timeout: options.timeoutMs };
}

export function createHttpClient(send: Transport): HttpClient {
  return {
    get: (path, options) => send(createConfig('get', path, options)),
    post: (path, options) => send(createConfig('post', path, options)),
    patch: (path, options) => send(createConfig('patch', path, options)),
    delete: (path, options) => send(createConfig('delete', path, options)),
    async download(path, options) {
      const config = createConfig('get', path, { timeoutMs: FILE_TIMEOUT_MS, ...options });
      return new Uint8Array(await send<ArrayBuffer>({ ...config, responseType: 'arraybuffer' }));
    },
    upload(path, bytes, options) {
      // axios sends the whole underlying buffer of a view, so it gets a copy of exactly `bytes`.
      const body = Uint8Array.from(bytes).buffer;
      const config = createConfig('post', path, { timeoutMs: FILE_TIMEOUT_MS, ...options, body });
      return send({ ...config, headers: { 'Content-Type': 'application/octet-stream' } });
    },
  };
}
