import { spawn } from 'node:child_process';
import path from 'node:path';

const PREVIEW_DIRECTORY = path.join(__dirname, '..');

const expoArguments = [
  'start',
  PREVIEW_DIRECTORY,
  '--web',
  '--localhost',
  ...process.argv.slice(2),
];

const expoProcess = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
  stdio: 'inherit',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...process.env },
});

process.on('SIGTERM', () => expoProcess.kill());
expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 0));
