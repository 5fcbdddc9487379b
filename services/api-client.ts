import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type * as z from 'zod/mini';

import type { Provider } from '@/domain/account';
import type { Coordinates } from '@/domain/meal';
import { once } from '@/domain/once';
import type { Language } from '@/domain/settings';
import { inBatches } from '@/domain/sync-batches';
import {
  photoReplySchema,
  placeReplySchema,
  pullReplySchema,
  pushReplySchema,
  signInReplySchema,
  uncheckedPageSchema,
  type PushRequest,
  type SignInRequest,
} from '@/domain/wire';

const TIMEOUT_MS = 15_000;

/** A request that failed. Unlike axios's own error, it holds neither the token nor the body. */
export class ApiError extends Error {
  constructor(
    /** Null if no answer came. */
    readonly status: number | null,
    readonly retryAfterMs = 0,
  ) {
    super(status === null ? 'The server did not answer' : `The server answered ${status}`);
  }
}

export const hasStatus = (error: unknown, ...statuses: number[]) =>
  error instanceof ApiError && statuses.some((status) => status === error.status);

/** The server may have done the work all the same. */
export const isUnanswered = (error: unknown) => error instanceof ApiError && error.status === null;

/** The same request may well succeed later. */
export const isUnreachable = (error: unknown) =>
  error instanceof ApiError &&
  (error.status === null || error.status === 429 || error.status >= 500);

type Caller = {
  token?: string;
  /** Ends the requests that are under way. */
  signal?: AbortSignal;
  /** Awaited before each request, and before its reply is parsed. */
  giveWay?: () => Promise<void>;
};

function createRequests(http: () => AxiosInstance, { token, signal, giveWay }: Caller) {
  async function send<Body>(config: AxiosRequestConfig): Promise<Body> {
    await giveWay?.();
    const request = new AbortController();
    const abort = () => request.abort();
    // Not axios's `timeout`: on iOS, that starts over with each byte that arrives.
    const timer = setTimeout(abort, TIMEOUT_MS);
    signal?.addEventListener('abort', abort);
    try {
      const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
      return (await http().request<Body>({ ...config, headers, signal: request.signal })).data;
    } catch (error) {
      const reply = axios.isAxiosError(error) ? error.response : undefined;
      const refusal = reply && reply.status >= 300 ? reply.status : null;
      throw new ApiError(refusal, Number(reply?.headers['retry-after']) * 1000 || 0);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  }

  async function ask<Reply>(schema: z.ZodMiniType<Reply>, config: AxiosRequestConfig) {
    const json = await send<string>({ ...config, responseType: 'text' });
    await giveWay?.();
    return schema.parse(JSON.parse(json));
  }

  return { send, ask };
}

function createSessionApi(http: () => AxiosInstance, caller: Caller) {
  const { send, ask } = createRequests(http, caller);
  return {
    /** Each batch is checked only when it is read, so that a page is never one long stretch. */
    async pull(since: number, checkpoint: string | null) {
      const params = { since, checkpoint };
      const { changes, ...page } = await ask(uncheckedPageSchema, { url: '/sync/pull', params });
      const reader = (batch: unknown[]) => () => pullReplySchema.shape.changes.parse(batch);
      return { ...page, batches: inBatches(changes).map(reader) };
    },

    push: (data: PushRequest) => ask(pushReplySchema, { method: 'post', url: '/sync/push', data }),

    async uploadPhoto(jpeg: Uint8Array<ArrayBuffer>): Promise<string> {
      const { key } = await ask(photoReplySchema, {
        method: 'post',
        url: '/photos',
        headers: { 'Content-Type': 'image/jpeg' },
        // Given the view, axios would send the whole buffer behind it.
        data: jpeg.buffer.slice(jpeg.byteOffset, jpeg.byteOffset + jpeg.byteLength),
      });
      return key;
    },

    async downloadPhoto(key: string) {
      const url = `/photos/${key}`;
      return new Uint8Array(await send<ArrayBuffer>({ url, responseType: 'arraybuffer' }));
    },

    signOut: () => send<void>({ method: 'delete', url: '/auth/session' }),
    deleteAccount: () => send<void>({ method: 'delete', url: '/account' }),
  };
}

export function createApi(apiUrl: string) {
  const http = once(() => axios.create({ baseURL: apiUrl }));
  const { ask } = createRequests(http, {});

  return {
    signInUrl: (provider: Provider) => http().getUri({ url: `/auth/${provider}/start` }),

    signIn: (provider: Provider, data: SignInRequest) =>
      ask(signInReplySchema, { method: 'post', url: `/auth/${provider}`, data }),

    /** Null means that the place has no name, and is final. */
    async placeName({ lat, lng }: Coordinates, lang: Language): Promise<string | null> {
      const params = { lat, lng, lang };
      return (await ask(placeReplySchema, { url: '/geo/reverse', params })).name;
    },

    session: (caller: Caller & { token: string }) => createSessionApi(http, caller),
  };
}

export type Api = ReturnType<typeof createApi>;
export type SessionApi = ReturnType<typeof createSessionApi>;
