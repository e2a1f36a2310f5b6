import type { paths } from './schema';

// Request and response types, looked up by path and method in the generated OpenAPI types.

export type HttpMethod = 'get' | 'post' | 'patch' | 'delete';

export type PathWith<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends object ? Path : never;
}[keyof paths];

type Operation<Path extends keyof paths, Method extends HttpMethod> = NonNullable<
  paths[Path][Method]
>;

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

type SuccessResponse<Responses> = Responses[keyof Responses & (200 | 201 | 202 | 204)];

export type RequestBody<Path extends keyof paths, Method extends HttpMethod = 'post'> = NonNullable<
  JsonContent<Operation<Path, Method>['requestBody']>
>;

export type RequestQuery<Path extends keyof paths, Method extends HttpMethod = 'get'> = NonNullable<
  Operation<Path, Method>['parameters']['query']
>;

export type ResponseBody<Path extends keyof paths, Method extends HttpMethod = 'get'> = JsonContent<
  SuccessResponse<Operation<Path, Method>['responses']>
>;

export type RequestParameters<Path extends keyof paths, Method extends HttpMethod> = Pick<
  Operation<Path, Method>['parameters'],
  'path' | 'query'
> & { timeoutMs?: number };

export type RequestOptions<Path extends keyof paths, Method extends HttpMethod> = RequestParameters<
  Path,
  Method
> &
  ([RequestBody<Path, Method>] extends [never]
    ? { body?: never }
    : { body: RequestBody<Path, Method> });
