import axios, { AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { SECOND_MS } from '../constants/time';
import type { SyncAccount } from '../domain/sync/syncAccount';
import { SyncError, type SyncErrorCode } from '../domain/sync/syncError';

const MIN_TIMEOUT_MS = 15 * SECOND_MS;
// On Android the timeout covers the whole transfer, so it must allow for a slow connection.
const MIN_BYTES_PER_MS = 25;

// The wordings of NSURLSession and of OkHttp. React Native exposes no error code.
const CERTIFICATE_ERROR_PATTERN =
  /certificate|certpath|not verified|chain validation|secure connection/i;

const ERROR_CODES_BY_STATUS: Record<number, SyncErrorCode> = {
  401: 'authentication',
  403: 'authentication',
  408: 'timeout',
  409: 'conflict',
  412: 'conflict',
  413: 'uploadTooLarge',
  423: 'conflict',
  429: 'rateLimit',
  501: 'notWebDav',
  507: 'serverStorageFull',
};

interface WebDavRequest extends Pick<AxiosRequestConfig, 'headers' | 'responseType'> {
  method: string;
  url: string;
  data?: string | ArrayBuffer;
  /** The approximate size of the upload or download. */
  byteCount?: number;
  /** Statuses outside 2xx that the caller handles. */
  allowedStatuses?: number[];
}

/** Rejects only with `SyncError`. */
type SendRequest = <Body>(request: WebDavRequest) => Promise<AxiosResponse<Body>>;

function classifyStatus(status: number): SyncErrorCode {
  if (status < 400) return 'redirect';
  return ERROR_CODES_BY_STATUS[status] ?? (status >= 500 ? 'serverError' : 'notWebDav');
}

function classifyTransportError({ code, request }: AxiosError): SyncErrorCode {
  if (code === AxiosError.ETIMEDOUT) return 'timeout';
  // React Native puts the native message in responseText, which throws for a binary response.
  const message = request?.responseType === 'text' ? String(request.responseText) : '';
  return CERTIFICATE_ERROR_PATTERN.test(message) ? 'certificate' : 'unreachable';
}

function isRedirected(requestUrl: string, responseUrl: string | undefined): boolean {
  if (!responseUrl) return false;
  const expectedUrl = new URL(requestUrl);
  const actualUrl = new URL(responseUrl);
  // The native client converts a non-ASCII hostname to Punycode, and Expo's URL class does not.
  if (/[^ -~]/.test(expectedUrl.hostname)) expectedUrl.hostname = actualUrl.hostname;
  return actualUrl.href !== expectedUrl.href;
}

export function createRequestSender(account: SyncAccount, signal?: AbortSignal): SendRequest {
  const httpClient = axios.create({
    auth: { username: account.username, password: account.password },
    transitional: { encodeBasicAuthUsername: true, clarifyTimeoutError: true },
    // Servers send no Cache-Control, so the phone's HTTP cache could return a stale file.
    headers: { Accept: '*/*', 'Cache-Control': 'no-cache, no-store' },
    // Nextcloud's session cookies would override Basic authentication.
    withCredentials: false,
    // The default transform parses a JSON body once more.
    transformRequest: [],
    responseType: 'text',
    validateStatus: null,
    maxRedirects: 0,
    signal,
  });

  return async <Body>({ byteCount = 0, allowedStatuses = [], ...config }: WebDavRequest) => {
    const timeout = MIN_TIMEOUT_MS + Math.round(byteCount / MIN_BYTES_PER_MS);
    const response = await httpClient
      .request<Body>({ ...config, timeout })
      .catch((error: AxiosError) => Promise.reject(new SyncError(classifyTransportError(error))));
    // A phone ignores maxRedirects. Android turns a redirected PUT into a GET that returns 200,
    // and iOS drops the Authorization header, so the status of such a response is meaningless.
    if (isRedirected(config.url, response.request?.responseURL)) throw new SyncError('redirect');
    if (response.status < 300 || allowedStatuses.includes(response.status)) return response;
    throw new SyncError(classifyStatus(response.status));
  };
}
