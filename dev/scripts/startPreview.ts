import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { startSyncServer } from './startSyncServer';

const PREVIEW_DIRECTORY = path.join(__dirname, '..');
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

async function startPreview(): Promise<void> {
  const syncServer = await startSyncServer();
  const expoArguments = [
    'start',
    PREVIEW_DIRECTORY,
    '--web',
    '--localhost',
    ...process.argv.slice(2),
  ];
  const expoProcess = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    env: { ...OFFLINE_ENVIRONMENT, ...process.env, EXPO_PUBLIC_SYNC_SERVER_URL: syncServer.url },
  });
  process.on('SIGTERM', () => expoProcess.kill());

  const [exitCode] = await once(expoProcess, 'exit');
  await syncServer.close();
  process.exitCode = exitCode ?? 0;
}

void startPreview();
