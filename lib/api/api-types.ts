import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The URL templates that accept Method. */
export type ApiUrl<Method extends HttpMethod> = {
  [Url in keyof paths]: paths[Url][Method] extends { responses: unknown } ? Url : never;
}[keyof paths];

type Operation<Method extends HttpMethod, Url extends keyof paths> = paths[Url][Method];

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

type UrlParameters<Op> = Op extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type BodyParameter<Op> = Op extends { requestBody: infer RequestBody }
  ? { body: JsonContent<RequestBody> }
  : { body?: Op extends { requestBody?: infer RequestBody } ? JsonContent<RequestBody> : never };

/** The path, query and body that an operation takes. */
export type RequestParameters<Method extends HttpMethod, Url extends keyof paths> = UrlParameters<
  Operation<Method, Url>
> &
  BodyParameter<Operation<Method, Url>>;

/** The body of an operation's successful response; undefined for a 204. */
export type ResponseBody<Method extends HttpMethod, Url extends keyof paths> =
  Operation<Method, Url> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;
