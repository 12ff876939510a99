import fc from 'fast-check';
import { URL as ExpoUrl } from 'expo/src/winter/url';
import { URL as NodeUrl } from 'node:url';

import { getTransportSecurity, normalizeServerUrl, suggestNextcloudUrl } from './serverUrl';

describe.each([
  ['the phone', ExpoUrl],
  ['a browser', NodeUrl],
])('with the URL class of %s', (_environment, UrlClass) => {
  beforeAll(() => void (globalThis.URL = UrlClass));

  test.each([
    ['cloud.example.org', 'https://cloud.example.org/'],
    ['cloud.example.org:8443/dav', 'https://cloud.example.org:8443/dav/'],
    ['  HTTPS://Cloud.Example.org:443/Dav \n', 'https://cloud.example.org/Dav/'],
    ['example.org/My places/Café', 'https://example.org/My%20places/Caf%C3%A9/'],
    ['example.org/My%20places/Caf%c3%a9/', 'https://example.org/My%20places/Caf%C3%A9/'],
    ['example.org/100% [new]', 'https://example.org/100%25%20%5Bnew%5D/'],
    ['example.org//dav/places.json?download=1#top', 'https://example.org/dav/'],
    ['https://traveller:secret@example.org/dav', 'https://example.org/dav/'],
    ['davs://traveller@example.org/dav', 'https://example.org/dav/'],
    ['http://[::1]:8080/dav', 'http://[::1]:8080/dav/'],
  ])('%j is normalized to %s', (text, expectedUrl) => {
    expect(normalizeServerUrl(text)).toBe(expectedUrl);
  });

  test.each([
    '',
    'my server',
    '/dav/places',
    'https://',
    'https:/example.org',
    'https//example.org',
    'ftp://example.org',
    'file:///places',
  ])('%j is not a server URL', (text) => {
    expect(normalizeServerUrl(text)).toBeNull();
  });

  test('normalizing any path twice changes nothing', () => {
    const unit = fc.constantFrom(...'a/%2Fc3.?#\\é ', '%FF', '%2e', 'places.json', '\ud800');

    fc.assert(
      fc.property(fc.string({ unit }), (path) => {
        const url = normalizeServerUrl(`example.org/${path}`);
        expect(normalizeServerUrl(url)).toBe(url);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  test.each([
    ['https://example.org/', 'secure'],
    ['https://192.168.1.20/', 'secure'],
    ['http://localhost:8080/', 'secure'],
    ['http://127.0.0.1/', 'secure'],
    ['http://[::1]/', 'secure'],
    ['http://192.168.1.20/', 'privateCleartext'],
    ['http://10.0.0.2/', 'privateCleartext'],
    ['http://172.31.0.2/', 'privateCleartext'],
    ['http://100.64.0.2/', 'privateCleartext'],
    ['http://[fd00::2]/', 'privateCleartext'],
    ['http://nas.local/', 'privateCleartext'],
    ['http://nas/', 'privateCleartext'],
    ['http://example.org/', 'publicCleartext'],
    ['http://172.32.0.2/', 'publicCleartext'],
    ['http://[2001:db8::2]/', 'publicCleartext'],
    ['http://localhost.example.org/', 'publicCleartext'],
    ['http://127.0.0.1.example.org/', 'publicCleartext'],
  ])('%s is %s', (url, expectedSecurity) => {
    expect(getTransportSecurity(url)).toBe(expectedSecurity);
  });

  test.each([
    ['/apps/dashboard/', 'ada', '/remote.php/dav/files/ada/Someplace/'],
    ['/login?redirect_url=/', 'ada', '/remote.php/dav/files/ada/Someplace/'],
    [
      '/apps/files/files/7?dir=/Trips/My places',
      'ada',
      '/remote.php/dav/files/ada/Trips/My%20places/',
    ],
    ['/cloud/index.php/apps/files/?dir=/', 'ada', '/cloud/remote.php/dav/files/ada/Someplace/'],
    ['/settings/user/security', 'ada@example.org', '/remote.php/webdav/Someplace/'],
    ['/apps/files/', ' ada\ud83d', '/remote.php/dav/files/ada/Someplace/'],
    ['/apps/files/', '', '/remote.php/webdav/Someplace/'],
  ])('the Nextcloud page %s of user %j suggests %s', (path, username, expectedPath) => {
    expect(suggestNextcloudUrl(`example.org${path}`, username)).toBe(
      `https://example.org${expectedPath}`,
    );
  });

  test.each(['example.org/dav/places', 'example.org/remote.php/webdav/apps/files/'])(
    '%s gets no Nextcloud suggestion',
    (text) => {
      expect(suggestNextcloudUrl(text, 'ada')).toBeNull();
    },
  );
});
