import { SourceMap } from 'node:module';

import { findDevelopmentModules, findMissingApiUses } from './inspectBundle';

function createBundle({ modulePath = '/src/example.ts', code = '' }) {
  const sourceMap = new SourceMap({ version: 3, sources: [modulePath], mappings: 'AAAA' });
  return { platform: 'ios', code, sourceMap };
}

test.each([
  '/dev/fakes/fakeClock.ts',
  '/test/support/factories.ts',
  '/src/domain/geo.test.ts',
  '/node_modules/maplibre-gl/dist/maplibre-gl.js',
])('%s is a development module', (modulePath) => {
  expect(findDevelopmentModules(createBundle({ modulePath }))).toEqual([modulePath]);
});

test('a dev directory inside a dependency is not a development module', () => {
  const bundle = createBundle({ modulePath: '/node_modules/library/dev/index.js' });

  expect(findDevelopmentModules(bundle)).toEqual([]);
});

test.each([
  ['t.toSorted((e,n)=>e-n)', 'toSorted'],
  ['new Intl.Segmenter("en")', 'Intl.Segmenter'],
  ['Object.groupBy(t,n)', 'Object.groupBy'],
  ['t.values().map(n)', 'values().map'],
  ['Buffer.from(t)', 'Buffer'],
  ['crypto.randomUUID()', 'crypto'],
])('%s uses a missing API', (code, api) => {
  expect(findMissingApiUses(createBundle({ code }))).toEqual([
    { api, modulePath: '/src/example.ts', line: 1 },
  ]);
});

test.each(['ArrayBuffer.isView(t)', 'Object.values(t).map(n)', 'new Intl.DateTimeFormat("en")'])(
  '%s uses no missing API',
  (code) => {
    expect(findMissingApiUses(createBundle({ code }))).toEqual([]);
  },
);
