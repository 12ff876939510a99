import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { SourceMap } from 'node:module';
import path from 'node:path';

const PROJECT_ROOT = path.join(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist');
const PLATFORMS = ['ios', 'android'];

export interface Bundle {
  platform: string;
  /** Minified JavaScript, without comments. */
  code: string;
  /** Its sources are paths from the project root, with a leading slash. */
  sourceMap: SourceMap;
}

function readOutputFile(relativePath: string): string {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8');
}

/** Builds the release bundles. It needs neither a native SDK nor a network. */
export function exportBundles(): Bundle[] {
  const cliPath = require.resolve('expo/bin/cli');
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const outputArguments = ['--no-bytecode', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync(process.execPath, [cliPath, 'export', ...platformArguments, ...outputArguments], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const { fileMetadata } = JSON.parse(readOutputFile('metadata.json'));
  return PLATFORMS.map((platform) => {
    const bundlePath: string = fileMetadata[platform].bundle;
    const sourceMap = new SourceMap(JSON.parse(readOutputFile(`${bundlePath}.map`)));
    return { platform, code: readOutputFile(bundlePath), sourceMap };
  });
}
