import { test as baseTest, expect } from '@playwright/test';

import { PREVIEW_HOST } from './previewAddress';

const BROWSER_ONLY_WARNING_PATTERNS = [
  // Chromium, for any WebGL page that is rendered in software.
  /GL Driver Message .*GPU stall due to ReadPixels/,
  // react-native-web, for the animation of FlashList's sticky headers.
  /`useNativeDriver` is not supported/,
];

interface Fixtures {
  /** Matches console errors and warnings that the test causes on purpose. */
  expectedConsolePattern: RegExp | undefined;
  /** Uncaught errors, console errors and warnings, and requests to other hosts. Must stay empty. */
  pageProblems: string[];
}

function isExternalUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return protocol.startsWith('http') && hostname !== PREVIEW_HOST;
}

export const test = baseTest.extend<Fixtures>({
  expectedConsolePattern: [undefined, { option: true }],
  pageProblems: [
    async ({ context, expectedConsolePattern }, runTest) => {
      const problems: string[] = [];
      context.on('weberror', (event) => problems.push(`Uncaught ${event.error().stack}`));
      context.on('console', (message) => {
        const text = message.text();
        if (message.type() !== 'error' && message.type() !== 'warning') return;
        if (BROWSER_ONLY_WARNING_PATTERNS.some((pattern) => pattern.test(text))) return;
        if (expectedConsolePattern?.test(text)) return;
        problems.push(`Console ${message.type()}: ${text}`);
      });
      context.on('request', (request) => {
        if (isExternalUrl(request.url())) problems.push(`External request: ${request.url()}`);
      });

      await runTest(problems);

      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
