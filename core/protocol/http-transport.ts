import { create as createAxios, type AxiosResponse } from 'axios';
import { strFromU8 } from 'fflate';
import { ApiError, ConnectionError, createApiError, type ErrorBody } from './api-error';
import { hasRequestBody, type Endpoint } from './endpoint';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface CallOptions {
  accessToken?: string;
  /** A binary request body. The input then travels in the path and the query string. */
  bytes?: Uint8Array;
  /** Set for endpoints whose output is a `Uint8Array`. */
  isBinaryResponse?: boolean;
}

/**
 * Sends one request.
 * @throws ApiError when the server refuses, and ConnectionError when it does not answer.
 */
export type Transport = <Input extends object, Output>(
  endpoint: Endpoint<Input, Output>,
  input: Input,
  options?: CallOptions,
) => Promise<Output>;

function fillPath(path: string, input: object): { url: string; fields: object } {
  const fields: Record<string, unknown> = { ...input };
  const url = path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = String(fields[name]);
    delete fields[name];
    return encodeURIComponent(value);
  });
  return { url, fields };
}

/** Replies that the API did not write, such as a proxy's or a Wi-Fi portal's pages, count as no connection. */
function readResponse({ status, headers, data }: AxiosResponse, isBinary?: boolean): unknown {
  const contentType = String(headers['content-type']);
  if (status === 204) return undefined;
  if (status === 413) throw createApiError('tooLarge');
  if (status === 200 && isBinary && contentType === 'application/octet-stream')
    return new Uint8Array(data);
  if (!contentType.startsWith('application/json')) throw new ConnectionError();
  const body: unknown = isBinary ? JSON.parse(strFromU8(new Uint8Array(data))) : data;
  if (status < 300) return body;
  const { textKey, params } = body as Partial<ErrorBody>;
  throw textKey ? new ApiError(status, textKey, params) : new ConnectionError();
}

/** A call fails after `timeoutMs` without progress, so a large file can cross a slow connection. */
export function createHttpTransport(baseURL: string, timeoutMs = REQUEST_TIMEOUT_MS): Transport {
  const client = createAxios({ baseURL, validateStatus: null, maxRedirects: 0 });
  return async <Input extends object, Output>(
    { method, path }: Endpoint<Input, Output>,
    input: Input,
    { accessToken, bytes, isBinaryResponse }: CallOptions = {},
  ) => {
    const { url, fields } = fillPath(path, input);
    const hasJsonBody = hasRequestBody(method) && !bytes;
    const controller = new AbortController();
    let timer = setTimeout(() => controller.abort(), timeoutMs);
    let isSettled = false;
    const restartTimer = (): void => {
      clearTimeout(timer);
      if (!isSettled) timer = setTimeout(() => controller.abort(), timeoutMs);
    };
    let response: AxiosResponse;
    try {
      response = await client.request({
        method,
        url,
        params: hasJsonBody ? undefined : fields,
        // axios sends a view's whole buffer, so the bytes get a buffer of their own.
        data: hasJsonBody ? fields : bytes && new Uint8Array(bytes).buffer,
        headers: {
          ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
          ...(bytes && { 'Content-Type': 'application/octet-stream' }),
        },
        responseType: isBinaryResponse ? 'arraybuffer' : 'json',
        signal: controller.signal,
        onUploadProgress: restartTimer,
        onDownloadProgress: restartTimer,
      });
    } catch {
      throw new ConnectionError();
    } finally {
      isSettled = true;
      clearTimeout(timer);
    }
    return readResponse(response, isBinaryResponse) as Output;
  };
}
