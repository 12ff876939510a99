import { startMemoryServer, type MemoryServer } from '../../test/support/webdav/memoryServer';
import { SYNC_FAULT_PATH } from '../syncFaults';

// A constant port keeps a browser profile connected across restarts.
const PREFERRED_PORT = 8090;

/** Starts the preview's WebDAV server, on a free port if `PREFERRED_PORT` is in use. */
export async function startSyncServer(): Promise<MemoryServer> {
  const server = await startMemoryServer(PREFERRED_PORT).catch(() => startMemoryServer());
  let fault = 'none';

  server.interceptRequest = ({ method, path, body }) => {
    // The log holds every request body, and the preview does not read it.
    server.requests = [];
    if (path === SYNC_FAULT_PATH) {
      if (method === 'PUT') fault = body.toString();
      return { status: 200, body: fault };
    }
    if (fault === 'none') return undefined;
    return fault === 'timeout' ? fault : { status: Number(fault) };
  };
  return server;
}
