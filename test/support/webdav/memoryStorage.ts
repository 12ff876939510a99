import type { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';

export interface DavRequest {
  method: string;
  /** Decoded and absolute. */
  path: string;
  headers: Record<string, string | string[] | undefined>;
  body: Buffer;
}

export interface DavResponse {
  status: number;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

export interface MemoryStorage {
  /** File contents by absolute path. */
  files: Map<string, Buffer>;
  handleRequest(request: DavRequest): DavResponse;
}

function getParentPath(path: string): string {
  return path.replace(/[^/]+\/?$/, '');
}

function computeEtag(content: Buffer): string {
  return `"${createHash('sha1').update(content).digest('hex')}"`;
}

export function buildMultistatus(sizesByPath: [string, number][]): DavResponse {
  const responses = sizesByPath.map(
    ([path, size]) =>
      `<d:response><d:href>${path.split('/').map(encodeURIComponent).join('/')}</d:href>` +
      `<d:propstat><d:prop><d:getcontentlength>${size}</d:getcontentlength></d:prop>` +
      '<d:status>HTTP/1.1 200 OK</d:status></d:propstat></d:response>',
  );
  const body = `<d:multistatus xmlns:d="DAV:">${responses.join('')}</d:multistatus>`;
  return { status: 207, headers: { 'Content-Type': 'application/xml' }, body };
}

/** The part of WebDAV that the app uses, with strict preconditions. */
export function createMemoryStorage(initialDirectory: string): MemoryStorage {
  const files = new Map<string, Buffer>();
  const directories = new Set(['/', initialDirectory]);

  function getFile({ path }: DavRequest): DavResponse {
    const body = files.get(path);
    return body ? { status: 200, headers: { ETag: computeEtag(body) }, body } : { status: 404 };
  }

  function putFile({ path, headers, body }: DavRequest): DavResponse {
    if (!directories.has(getParentPath(path))) return { status: 409 };
    const content = files.get(path);
    const etag = content && computeEtag(content);
    if (headers['if-match'] && headers['if-match'] !== etag) return { status: 412 };
    if (headers['if-none-match'] === '*' && content) return { status: 412 };
    files.set(path, body);
    return { status: content ? 204 : 201 };
  }

  function createDirectory({ path }: DavRequest): DavResponse {
    if (directories.has(path)) return { status: 405 };
    if (!directories.has(getParentPath(path))) return { status: 409 };
    directories.add(path);
    return { status: 201 };
  }

  function listDirectory({ path, headers }: DavRequest): DavResponse {
    if (headers.depth !== '1') return { status: 403 };
    if (!directories.has(path)) return { status: 404 };
    const children = [...files].filter(([filePath]) => getParentPath(filePath) === path);
    return buildMultistatus([
      [path, 0],
      ...children.map(([filePath, content]): [string, number] => [filePath, content.length]),
    ]);
  }

  const handlers: Record<string, (request: DavRequest) => DavResponse> = {
    GET: getFile,
    HEAD: getFile,
    PUT: putFile,
    DELETE: ({ path }) => ({ status: files.delete(path) ? 204 : 404 }),
    MKCOL: createDirectory,
    PROPFIND: listDirectory,
  };

  return {
    files,
    handleRequest: (request) => handlers[request.method]?.(request) ?? { status: 405 },
  };
}
