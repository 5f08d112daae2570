import type { ErrorCode } from '@dpr/domain/wire/errors';
import { create, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { endSession, useSession } from '@/stores/session';
import { serverUrl } from './device';
import { ApiError, noAnswer } from './errors';

const TIMEOUT_MS = 15_000;

const http = create({ baseURL: serverUrl, timeout: TIMEOUT_MS, validateStatus: null });

const refusalSchema = z.object({
  code: z.custom<ErrorCode>((code) => typeof code === 'string'),
  message: z.string(),
});

/** The answer of a route that has nothing to say. */
export const emptySchema = z.object({});

/**
 * Rejects with an `ApiError`. Answers are checked against their schema, because a captive portal
 * answers everything with 200, and a proxy's own 401 or 404 is not the server's word.
 */
export async function request<T>(schema: z.ZodType<T>, config: AxiosRequestConfig): Promise<T> {
  const { token } = useSession.getState();
  const response = await http
    .request({ ...config, headers: token ? { Authorization: `Bearer ${token}` } : {} })
    .catch(() => null);
  // An answer for someone who has signed out must not reach the next account's screens.
  if (!response || token !== useSession.getState().token) throw noAnswer();

  if (response.status < 300) {
    const answer = schema.safeParse(response.data);
    if (!answer.success) throw noAnswer();
    return answer.data;
  }
  const refusal = refusalSchema.safeParse(response.data);
  if (!refusal.success) throw noAnswer();
  if (refusal.data.code === 'unauthorized') await endSession({ expired: true });
  throw new ApiError(refusal.data.code, refusal.data.message);
}

export const get = <T>(url: string, schema: z.ZodType<T>, params?: object): Promise<T> =>
  request(schema, { url, params });

export const post = <T>(url: string, schema: z.ZodType<T>, data: object = {}): Promise<T> =>
  request(schema, { method: 'POST', url, data });
