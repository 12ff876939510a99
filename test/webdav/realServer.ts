import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { chmod, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { NON_ASCII_SYNC_LOGIN, SYNC_LOGIN } from '../../dev/syncLogin';
import type { ServerDefinition } from './serverDefinitions';

const HOST = '127.0.0.1';
const POLL_INTERVAL_MS = 50;

async function findFreePort() {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function isListening(port: number) {
  const socket = connect(port, HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

function buildHtpasswdLine({ username, password }) {
  return `${username}:{SHA}${createHash('sha1').update(password).digest('base64')}\n`;
}

/** Under root, Apache and nginx run their workers as nobody, which needs these permissions. */
async function createServerDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'someplace-webdav-'));
  await chmod(directory, 0o755);
  for (const name of ['data', 'run']) {
    await mkdir(join(directory, name));
    await chmod(join(directory, name), 0o777);
  }
  const htpasswdPath = join(directory, 'htpasswd');
  await writeFile(htpasswdPath, [SYNC_LOGIN, NON_ASCII_SYNC_LOGIN].map(buildHtpasswdLine).join(''));
  await chmod(htpasswdPath, 0o644);
  return directory;
}

/** Starts an installed server on a free loopback port, with a temporary configuration. */
export async function startRealServer(definition: ServerDefinition) {
  const directory = await createServerDirectory();
  const port = await findFreePort();
  const environment = { port, directory, configPath: join(directory, 'server.conf') };
  await writeFile(environment.configPath, `${definition.buildConfig(environment)}\n`);

  const [executable, ...commandArguments] = definition.buildCommand(environment);
  const child = spawn(executable, commandArguments, {
    env: { PATH: `${process.env.PATH}:/usr/sbin` },
    stdio: ['ignore', 'ignore', 'pipe'],
    // Apache signals its whole process group when it stops.
    detached: true,
  });
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));
  child.on('error', (error) => (errorOutput += error.message));
  const exit = new Promise((resolve) => child.on('close', resolve));

  async function stop() {
    child.kill();
    await exit;
    await rm(directory, { recursive: true });
  }

  while (!(await isListening(port))) {
    if (child.exitCode !== null) {
      await stop();
      throw new Error(`${executable} did not start (see docs/sync.md): ${errorOutput}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  return { url: `http://${HOST}:${port}/`, stop };
}
