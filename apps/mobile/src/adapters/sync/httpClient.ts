import { errorResponseSchema } from '@concert-history/protocol/errors';
import type { ZodType } from 'zod';
import { ApiError } from '../../domain/sync/apiError';
import type { RequestOptions } from '../../ports/account/accountApi';

export interface HttpRequest extends RequestOptions {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  json?: object;
  formData?: FormData;
  /** Covers the request and the whole response body. */
  timeoutMs: number;
}

export interface HttpClient {
  requestJson<Body>(request: HttpRequest, responseSchema: ZodType<Body>): Promise<Body>;
  requestBytes(request: HttpRequest): Promise<Uint8Array>;
  requestNoContent(request: HttpRequest): Promise<void>;
}

const NO_CONTENT_STATUS = 204;

export function createHttpClient(baseUrl: string): HttpClient {
  async function sendRequest<Body>(
    { method, path, json, formData, accessToken, signal, timeoutMs }: HttpRequest,
    readBody: (response: Response) => Body | Promise<Body>,
  ): Promise<Body> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) abortRequest();

    try {
      const response = await fetch(baseUrl.replace(/\/$/, '') + path, {
        method,
        headers: {
          ...(json && { 'Content-Type': 'application/json' }),
          ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        },
        body: json ? JSON.stringify(json) : formData,
        signal: controller.signal,
      });
      if (response.ok) return await readBody(response);

      const { code, message } = errorResponseSchema.parse(await response.json());
      throw new ApiError(code, message);
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new ApiError('unreachable', `No API response for ${method} ${path}`, { cause: error });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    requestJson: async (request, responseSchema) =>
      responseSchema.parse(await sendRequest<unknown>(request, (response) => response.json())),
    requestBytes: (request) =>
      sendRequest(request, async (response) => new Uint8Array(await response.arrayBuffer())),
    requestNoContent: (request) =>
      sendRequest(request, ({ status }) => {
        if (status !== NO_CONTENT_STATUS) throw new Error(`Unexpected response status=${status}`);
      }),
  };
}
