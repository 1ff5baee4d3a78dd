import type { AnyObjectSchema, InferType } from 'yup';

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'DELETE';

/**
 * One route of the API, shared by the client and the server. Input fields that `path` names travel
 * in the path; the others in the query string (GET, DELETE) or in the JSON body (POST, PUT).
 */
export interface Endpoint<Input, Output> {
  method: HttpMethod;
  path: string;
  schema: AnyObjectSchema;
  /** Carries the type parameters. It has no value at run time. */
  types?: { input: Input; output: Output };
}

/** Curried, so that `Output` is stated while the input type is inferred from `schema`. */
export function defineEndpoint<Output = void>() {
  return <Schema extends AnyObjectSchema>(
    method: HttpMethod,
    path: string,
    schema: Schema,
  ): Endpoint<InferType<Schema>, Output> => ({ method, path, schema });
}

export function hasRequestBody(method: HttpMethod): boolean {
  return method === 'POST' || method === 'PUT';
}
