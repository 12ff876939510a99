import axios from 'axios';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { createPhotonGeocoder } from './photon';

let server;
let lastRequest;
let responseStatus;

beforeEach(async () => {
  responseStatus = 200;
  server = createServer((request, response) => {
    lastRequest = request;
    response.writeHead(responseStatus, { Connection: 'close' }).end('{"features":[]}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => server.close());

function searchPlaces(request) {
  const url = `http://127.0.0.1:${server.address().port}/api`;
  const geocoder = createPhotonGeocoder({
    url,
    userAgent: 'Someplace/1.0.0',
    languageTag: 'pt-PT',
  });
  return geocoder.searchPlaces({ query: 'museum', bias: null, ...request });
}

function getLastParameters() {
  return Object.fromEntries(new URL(lastRequest.url, 'http://127.0.0.1').searchParams);
}

test('the query stays one parameter', async () => {
  await searchPlaces({ query: 'fish & chips #1 &limit=99' });

  expect(getLastParameters()).toEqual({ q: 'fish & chips #1 &limit=99', limit: '15' });
});

test('the bias is rounded to two decimals', async () => {
  await searchPlaces({ bias: { lat: 38.716312, lng: -9.131655 } });

  expect(getLastParameters()).toMatchObject({ lat: '38.72', lon: '-9.13' });
});

test('the request identifies the app and its language', async () => {
  await searchPlaces({});

  expect(lastRequest.headers).toMatchObject({
    'user-agent': 'Someplace/1.0.0',
    'accept-language': 'pt-PT',
  });
});

test('a refused request rejects', async () => {
  responseStatus = 429;

  await expect(searchPlaces({})).rejects.toThrow('429');
});

test('the client has an 8 s timeout', async () => {
  const createClient = jest.spyOn(axios, 'create');

  await searchPlaces({});

  expect(createClient).toHaveBeenCalledWith(expect.objectContaining({ timeout: 8000 }));
});
