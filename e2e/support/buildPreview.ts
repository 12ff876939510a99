import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');
const INPUT_HASH_PATH = path.join(OUTPUT_DIRECTORY, 'input-hash.txt');

const INPUT_PATHS = ['src', 'dev', 'assets', 'babel.config.js', 'package-lock.json'];
const IGNORED_NAME_PATTERN = /^(dist|node_modules|\.expo)$|\.test\.tsx?$/;

function listInputFiles(inputPath: string): string[] {
  if (!existsSync(inputPath)) return [];
  if (statSync(inputPath).isFile()) return [inputPath];
  return readdirSync(inputPath)
    .filter((name) => !IGNORED_NAME_PATTERN.test(name))
    .flatMap((name) => listInputFiles(path.join(inputPath, name)));
}

function computeInputHash(): string {
  const hash = createHash('sha256');
  for (const inputPath of INPUT_PATHS) {
    for (const filePath of listInputFiles(path.join(ROOT_DIRECTORY, inputPath))) {
      hash.update(filePath).update(readFileSync(filePath));
    }
  }
  return hash.digest('hex');
}

/** Builds the production preview unless its inputs are unchanged. Returns the output directory. */
export function buildPreview(): string {
  const inputHash = computeInputHash();
  if (existsSync(INPUT_HASH_PATH) && readFileSync(INPUT_HASH_PATH, 'utf8') === inputHash) {
    return OUTPUT_DIRECTORY;
  }
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: 'inherit',
  });
  writeFileSync(INPUT_HASH_PATH, inputHash);
  return OUTPUT_DIRECTORY;
}
