import { Buffer } from 'node:buffer';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { SYNC_LOGIN } from '../../../dev/syncLogin';
import {
  createMemoryStorage,
  type DavRequest,
  type DavResponse,
  type MemoryStorage,
} from './memoryStorage';

export const SYNC_DIRECTORY = '/places/';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': '*',
  'Access-Control-Allow-Headers': '*, Authorization',
  'Access-Control-Expose-Headers': '*',
};

/** `timeout` never responds. `reset` closes the connection. Neither handles the request. */
export type Fault = DavResponse | 'timeout' | 'reset';

export interface MemoryServer extends MemoryStorage {
  /** The URL of `SYNC_DIRECTORY`. */
  url: string;
  login: { username: string; password: string };
  /** Every request so far, apart from CORS preflights. */
  requests: DavRequest[];
  /** Replace it to delay an authenticated request or to answer it with a fault. */
  interceptRequest(request: DavRequest): Fault | undefined | Promise<Fault | undefined>;
  close(): Promise<void>;
}

/** Serves WebDAV from memory on loopback. Port 0 selects a free port. */
export async function startMemoryServer(port = 0): Promise<MemoryServer> {
  async function getResponse(request: DavRequest): Promise<Fault> {
    if (request.method === 'OPTIONS') return { status: 204 };
    server.requests.push(request);
    const token = Buffer.from(`${server.login.username}:${server.login.password}`);
    // Without WWW-Authenticate, a browser shows no sign-in dialog of its own.
    if (request.headers.authorization !== `Basic ${token.toString('base64')}`)
      return { status: 401 };
    return (await server.interceptRequest(request)) ?? server.handleRequest(request);
  }

  async function serveRequest(incoming: IncomingMessage, outgoing: ServerResponse): Promise<void> {
    const { method = '', url = '', headers } = incoming;
    const body = await buffer(incoming);
    const response = await getResponse({ method, path: decodeURIComponent(url), headers, body });
    if (response === 'timeout') return;
    if (response === 'reset') return void outgoing.destroy();
    outgoing.writeHead(response.status, { ...CORS_HEADERS, ...response.headers });
    outgoing.end(response.body);
  }

  const httpServer = createServer((incoming, outgoing) => {
    serveRequest(incoming, outgoing).catch(() => outgoing.destroy());
  });
  await once(httpServer.listen(port, '127.0.0.1'), 'listening');

  const server: MemoryServer = {
    ...createMemoryStorage(SYNC_DIRECTORY),
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}${SYNC_DIRECTORY}`,
    login: SYNC_LOGIN,
    requests: [],
    interceptRequest: () => undefined,
    async close() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
  return server;
}
