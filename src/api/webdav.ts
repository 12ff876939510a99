import type { AxiosResponse } from 'axios';

import { SECOND_MS } from '../constants/time';
import type { SyncAccount } from '../domain/sync/syncAccount';
import { SyncError } from '../domain/sync/syncError';
import { parseDirectoryListing, PROPFIND_BODY, type DirectoryListing } from './webdavListing';
import { createRequestSender } from './webdavRequest';

const MULTI_STATUS = 207;
const NOT_FOUND = 404;
const METHOD_NOT_ALLOWED = 405;
const CONFLICT = 409;

const LISTING_BYTES_PER_FILE = 400;

// nginx and sabre/dav derive the ETag from the size and the modification time in whole seconds.
const ETAG_AMBIGUITY_MS = 2 * SECOND_MS;

export interface TextDownload {
  text: string;
  /** In the form that `If-Match` needs. Null if the server sends no ETag. */
  etag: string | null;
  isEtagWeak: boolean;
  /** True when the file is so recent that another write could get the same ETag. */
  isEtagAmbiguous: boolean;
}

/** Paths are relative to the account's URL. A method returns null for a missing file. */
export interface WebDavClient {
  getEtag(path: string): Promise<string | null>;
  /** Lists the directory, after creating it and its parents if it is missing. */
  openDirectory(path: string, expectedFileCount?: number): Promise<DirectoryListing>;
  downloadText(path: string, byteCount: number): Promise<TextDownload | null>;
  downloadBytes(path: string, byteCount: number): Promise<Uint8Array | null>;
  /** Asks the server to refuse the write unless the file is still `replacedVersion`. */
  uploadJson(path: string, text: string, replacedVersion: TextDownload | null): Promise<void>;
  uploadBytes(path: string, bytes: Uint8Array, contentType: string): Promise<void>;
  deleteFile(path: string): Promise<void>;
}

/** Compression adds `W/` (nginx) or a suffix (Apache) that the same server refuses in If-Match. */
function getNormalizedEtag({ headers }: AxiosResponse): string | null {
  if (typeof headers.etag !== 'string') return null;
  return headers.etag.replace(/^W\//, '').replace(/-(gzip|br|zstd)"$/, '"');
}

function isRecentlyModified({ headers }: AxiosResponse): boolean {
  const ageMs = Date.parse(String(headers.date)) - Date.parse(String(headers['last-modified']));
  return ageMs < ETAG_AMBIGUITY_MS;
}

function buildPreconditionHeaders(replacedVersion: TextDownload | null): Record<string, string> {
  if (!replacedVersion) return { 'If-None-Match': '*' };
  return replacedVersion.etag === null ? {} : { 'If-Match': replacedVersion.etag };
}

export function createWebDavClient(account: SyncAccount, signal?: AbortSignal): WebDavClient {
  const sendRequest = createRequestSender(account, signal);

  async function listDirectory(url: string, fileCount = 0): Promise<DirectoryListing | null> {
    const { status, data } = await sendRequest<string>({
      method: 'PROPFIND',
      url,
      headers: { Depth: '1', 'Content-Type': 'application/xml; charset=utf-8' },
      data: PROPFIND_BODY,
      byteCount: fileCount * LISTING_BYTES_PER_FILE,
      allowedStatuses: [NOT_FOUND],
    });
    if (status === NOT_FOUND) return null;
    if (status !== MULTI_STATUS) throw new SyncError('notWebDav');
    return parseDirectoryListing(data);
  }

  async function createDirectory(url: string): Promise<void> {
    // 405 means that the directory exists. A missing parent gives 409, or 404 on some servers.
    const allowedStatuses = [METHOD_NOT_ALLOWED, CONFLICT, NOT_FOUND];
    const { status } = await sendRequest({ method: 'MKCOL', url, allowedStatuses });
    const parentUrl = new URL('..', url).href;
    if ((status !== CONFLICT && status !== NOT_FOUND) || parentUrl === url) return;
    await createDirectory(parentUrl);
    await sendRequest({ method: 'MKCOL', url, allowedStatuses });
  }

  function buildFileRequest(path: string): { url: string; allowedStatuses: number[] } {
    return { url: account.url + path, allowedStatuses: [NOT_FOUND] };
  }

  return {
    async getEtag(path) {
      const response = await sendRequest({ method: 'HEAD', ...buildFileRequest(path) });
      return response.status === NOT_FOUND ? null : getNormalizedEtag(response);
    },

    async openDirectory(path, expectedFileCount) {
      const url = account.url + path;
      const existingListing = await listDirectory(url, expectedFileCount);
      if (existingListing) return existingListing;
      await createDirectory(url);
      const listing = await listDirectory(url);
      if (!listing) throw new SyncError('notWebDav');
      return listing;
    },

    async downloadText(path, byteCount) {
      const request = { method: 'GET', ...buildFileRequest(path), byteCount };
      const response = await sendRequest<string>(request);
      if (response.status === NOT_FOUND) return null;
      return {
        text: response.data,
        etag: getNormalizedEtag(response),
        isEtagWeak: String(response.headers.etag).startsWith('W/'),
        isEtagAmbiguous: isRecentlyModified(response),
      };
    },

    async downloadBytes(path, byteCount) {
      const request = { method: 'GET', ...buildFileRequest(path), byteCount };
      const response = await sendRequest<ArrayBuffer>({ ...request, responseType: 'arraybuffer' });
      return response.status === NOT_FOUND ? null : new Uint8Array(response.data);
    },

    async uploadJson(path, text, replacedVersion) {
      await sendRequest({
        method: 'PUT',
        url: account.url + path,
        headers: {
          'Content-Type': 'application/json; charset=utf-8',
          ...buildPreconditionHeaders(replacedVersion),
        },
        data: text,
        byteCount: text.length,
      });
    },

    async uploadBytes(path, bytes, contentType) {
      await sendRequest({
        method: 'PUT',
        url: account.url + path,
        headers: { 'Content-Type': contentType },
        // A copy, because `bytes` can be a view of a larger buffer.
        data: new Uint8Array(bytes).buffer,
        byteCount: bytes.byteLength,
      });
    },

    async deleteFile(path) {
      await sendRequest({ method: 'DELETE', ...buildFileRequest(path) });
    },
  };
}
