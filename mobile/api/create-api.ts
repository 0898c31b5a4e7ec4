import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { refuseLargeFile } from '@contract/core/media';
import { refuse } from '@contract/core/refusals';
import { Refusal, refusalBodySchema } from '@contract/kit/refusal';
import { pathOf, type InputOf, type ResponseOf, type Route } from '@contract/kit/route';
import { limits } from '@contract/limits';
import { OfflineError } from './errors';
import { formFileOf } from './form-file';
import type { LocalFile } from './local-file';
import { untilStalled, type Transfer } from './stall-guard';

/** The input may be left out when the route needs none. */
export type InputArgument<R extends Route> = object extends InputOf<R> ? [input?: InputOf<R>] : [input: InputOf<R>];

const callTimeoutMs = 20_000;
const slowCallTimeoutMs = 5 * 60_000;
const stallMsOf = (route: Route) => (route.slow ? slowCallTimeoutMs : 60_000);

function refusalOf(status: number, data: unknown): Refusal {
  const isBytes = data instanceof ArrayBuffer || ArrayBuffer.isView(data);
  try {
    return new Refusal(
      status,
      refusalBodySchema.parse(isBytes ? JSON.parse(new TextDecoder().decode(data as ArrayBuffer)) : data),
    );
  } catch {
    // Not our server's answer, but a proxy's or a hotel Wi-Fi's.
    return status === 413 ? refuseLargeFile() : refuse('server-unavailable');
  }
}

/** Typed calls to the contract's routes. Each rejects with a `Refusal` or an `OfflineError`. */
export function createApi(serverUrl: string, session?: { token: string; onEnded(refusal: Refusal): void }) {
  const http = create({
    baseURL: serverUrl,
    timeout: callTimeoutMs,
    headers: session && { authorization: `Bearer ${session.token}` },
  });

  async function send<Data>(route: Route, input: unknown, config: AxiosRequestConfig) {
    const { params, query, body } = (input ?? {}) as {
      params?: Record<string, unknown>;
      query?: object;
      body?: unknown;
    };
    try {
      return await http.request<Data>({
        method: route.method,
        url: pathOf(route, params),
        params: query,
        data: body ?? (route.method === 'GET' ? undefined : {}),
        ...config,
      });
    } catch (error) {
      if (!isAxiosError(error) || isCancel(error as unknown)) throw error;
      if (!error.response?.status) throw new OfflineError();
      const refusal = refusalOf(error.response.status, error.response.data);
      if (refusal.status === 401) session?.onEnded(refusal);
      throw refusal;
    }
  }

  return {
    serverUrl,

    async call<R extends Route>(route: R, ...[input]: InputArgument<R>): Promise<ResponseOf<R>> {
      return (await send<ResponseOf<R>>(route, input, route.slow ? { timeout: slowCallTimeoutMs } : {})).data;
    },

    async upload<R extends Route & { upload: true }>(
      route: R,
      input: InputOf<R>,
      file: LocalFile,
      transfer: Transfer = {},
    ): Promise<ResponseOf<R>> {
      if (file.size > limits.uploadBytes) throw refuseLargeFile();
      const data = new FormData();
      data.append('file', await formFileOf(file));
      const headers = { 'content-type': 'multipart/form-data' };
      const response = await untilStalled(stallMsOf(route), transfer, (signal, onUploadProgress) =>
        send<ResponseOf<R>>(route, input, { data, headers, signal, onUploadProgress, timeout: 0 }),
      );
      return response.data;
    },

    async download<R extends Route & { download: true }>(route: R, input: InputOf<R>, transfer: Transfer = {}) {
      const { data, headers } = await untilStalled(stallMsOf(route), transfer, (signal, onDownloadProgress) =>
        send<ArrayBuffer>(route, input, { responseType: 'arraybuffer', signal, onDownloadProgress, timeout: 0 }),
      );
      return { bytes: new Uint8Array(data), mimeType: String(headers['content-type']) };
    },
  };
}

export type Api = ReturnType<typeof createApi>;
