import { sentRequests } from '../../test/support/xmlHttpRequest';

import { inspect } from 'node:util';

import { NON_ASCII_SYNC_LOGIN, SYNC_LOGIN } from '../../dev/syncLogin';
import { PLACES_PATH, startTestServer } from '../../test/support/webdav/syncFixture';
import { createWebDavClient } from './webdav';
import { parseDirectoryListing } from './webdavListing';

async function createFixture({ login = SYNC_LOGIN, directory = '' } = {}) {
  const server = await startTestServer();
  server.login = login;
  return { server, client: createWebDavClient({ url: server.url + directory, ...login }) };
}

test('credentials are sent as UTF-8', async () => {
  const { client } = await createFixture({ login: NON_ASCII_SYNC_LOGIN });

  expect(await client.openDirectory('')).toEqual(new Map());
});

test('a request bypasses cookies and the HTTP cache', async () => {
  const { client } = await createFixture();

  await client.downloadText('places.json', 0);

  expect(sentRequests.at(-1)).toMatchObject({
    withCredentials: false,
    headers: { 'cache-control': 'no-cache, no-store' },
  });
});

test('openDirectory creates missing parent directories', async () => {
  const { server, client } = await createFixture({ directory: 'a/b/c/' });

  await client.openDirectory('');
  await client.uploadJson('places.json', '{}', null);

  expect([...server.files.keys()]).toEqual(['/places/a/b/c/places.json']);
});

test('uploadBytes sends only the view, not its backing buffer', async () => {
  const { server, client } = await createFixture();

  await client.uploadBytes('places.json', Uint8Array.of(1, 2, 3, 4).subarray(1, 3), 'image/jpeg');

  expect([...server.files.get(PLACES_PATH)]).toEqual([2, 3]);
});

test.each(['"abc"', 'W/"abc"', '"abc-gzip"'])('the ETag %s is sent back as "abc"', async (etag) => {
  const { server, client } = await createFixture();
  server.interceptRequest = () => ({ status: 200, headers: { ETag: etag } });

  await client.uploadJson('places.json', '{}', await client.downloadText('places.json', 0));

  expect(server.requests.at(-1).headers['if-match']).toBe('"abc"');
});

test('creating a file does not overwrite one that appeared meanwhile', async () => {
  const { server, client } = await createFixture();
  server.files.set(PLACES_PATH, Buffer.from('[]'));

  await expect(client.uploadJson('places.json', '{}', null)).rejects.toThrow('conflict');
});

test.each([
  [0, 15_000],
  [1_000_000, 55_000],
])('a transfer of %i bytes has a timeout of %i ms', async (byteCount, expectedTimeoutMs) => {
  const { client } = await createFixture();

  await client.downloadBytes('places.json', byteCount);

  expect(sentRequests.at(-1).timeout).toBe(expectedTimeoutMs);
});

test.each([
  [200, 'notWebDav'],
  [401, 'authentication'],
  [403, 'authentication'],
  [404, 'notWebDav'],
  [405, 'notWebDav'],
  [413, 'uploadTooLarge'],
  [423, 'conflict'],
  [429, 'rateLimit'],
  [500, 'serverError'],
  [501, 'notWebDav'],
  [503, 'serverError'],
  [507, 'serverStorageFull'],
])('status %i on every request gives %s', async (status, code) => {
  const { server, client } = await createFixture();
  server.interceptRequest = () => ({ status });

  await expect(client.openDirectory('')).rejects.toMatchObject({ code });
});

test('a redirect that drops the credentials is not an authentication error', async () => {
  const { server, client } = await createFixture();
  server.interceptRequest = () => ({ status: 301, headers: { Location: '/moved/' } });

  await expect(client.uploadJson('places.json', '{}', null)).rejects.toThrow('redirect');
});

test('an elapsed timeout gives timeout', async () => {
  const { server, client } = await createFixture();
  server.interceptRequest = () => void sentRequests.at(-1).failWithTimeout();

  await expect(client.openDirectory('')).rejects.toThrow('timeout');
});

test.each([
  ['The certificate for this server is invalid.', 'certificate'],
  ['java.security.cert.CertPathValidatorException: Trust anchor not found.', 'certificate'],
  ['Hostname example.org not verified', 'certificate'],
  ['Read error: ssl=0x7b: I/O error during system call, Connection reset', 'unreachable'],
  ['A server with the specified hostname could not be found.', 'unreachable'],
])('the native error %j gives %s', async (message, code) => {
  const { server, client } = await createFixture();
  server.interceptRequest = () => void sentRequests.at(-1).failWithMessage(message);

  await expect(client.openDirectory('')).rejects.toMatchObject({ code });
});

test('a failed binary download gives unreachable', async () => {
  const { server, client } = await createFixture();
  server.interceptRequest = () => 'reset';

  await expect(client.downloadBytes('places.json', 0)).rejects.toThrow('unreachable');
});

test.each(['reset', { status: 500 }])('the error for %j holds no credentials', async (fault) => {
  const { server, client } = await createFixture();
  server.interceptRequest = () => fault;

  const error = await client.openDirectory('').catch((rejection) => rejection);

  expect(inspect(error, { depth: null, showHidden: true })).not.toMatch(
    new RegExp(`${SYNC_LOGIN.password}|Basic `),
  );
});

test('a listing is parsed with any namespace prefix and href form', () => {
  const xml = `<multistatus xmlns="DAV:">
    <response><href>/dav/photos/</href><prop><getcontentlength/></prop></response>
    <D:response xmlns:lp1="DAV:">
      <D:href>https://example.org/dav/photos/a.jpg</D:href>
      <lp1:getcontentlength b:dt="int"> 12 </lp1:getcontentlength>
    </D:response>
    <response><href><![CDATA[b.jpg]]></href><getcontentlength>0</getcontentlength></response>
    <response><href> /dav/photos/c.jpg </href><prop><getcontentlength/></prop></response>
  </multistatus>`;

  expect(Object.fromEntries(parseDirectoryListing(xml))).toEqual({
    'a.jpg': 12,
    'b.jpg': 0,
    'c.jpg': null,
  });
});
