import { type ErrorCode, errorResponseSchema, HTTP_STATUS_BY_ERROR_CODE } from '@ritumitra/domain';
import axios, { type AxiosInstance, isAxiosError } from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

const CLIENT_FAILURE_CODES = ['network_unavailable', 'storage_full'] as const;
export type FailureCode = ErrorCode | (typeof CLIENT_FAILURE_CODES)[number];

export interface RequestFailure {
  /** Null when the API did not answer: no network, a timeout, or a proxy's own error page. */
  status: number | null;
  code: FailureCode;
}

interface HttpClientOptions {
  apiUrl: string;
  token?: string;
  signal?: AbortSignal;
  onUnauthenticated?: () => void;
}

export function createHttpClient({
  apiUrl,
  token,
  signal,
  onUnauthenticated,
}: HttpClientOptions): AxiosInstance {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    signal,
    // A captive portal answers 200 with HTML, which must fail instead of acknowledging a write.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    if (toRequestFailure(error).status === 401) onUnauthenticated?.();
    throw error;
  });
  return client;
}

export function toRequestFailure(error: unknown): RequestFailure {
  if (!isAxiosError(error)) return { status: null, code: getFailureCode(error) };
  const body = errorResponseSchema.safeParse(error.response?.data);
  if (!error.response || !body.success) return { status: null, code: 'network_unavailable' };
  return { status: error.response.status, code: getFailureCode(body.data) };
}

/** Returns the code of a rejected query, mutation or write, or `internal_error` when it has none. */
export function getFailureCode(failure: unknown): FailureCode {
  const code =
    typeof failure === 'object' && failure !== null && 'code' in failure ? failure.code : null;
  return isFailureCode(code) ? code : 'internal_error';
}

function isFailureCode(code: unknown): code is FailureCode {
  return (
    typeof code === 'string' &&
    (code in HTTP_STATUS_BY_ERROR_CODE ||
      CLIENT_FAILURE_CODES.some((clientCode) => clientCode === code))
  );
}
