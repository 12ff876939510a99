import { buildSyncAccountSchema } from './syncAccount';

const SAVED_URL = 'https://cloud.example.org/dav/';

function parseAccount(overrides) {
  const account = { url: SAVED_URL, username: 'ada', password: 'secret', ...overrides };
  return buildSyncAccountSchema(SAVED_URL).safeParse(account);
}

test('the URL is normalized, the username trimmed and the password unchanged', () => {
  const { data } = parseAccount({
    url: 'cloud.example.org/dav',
    username: 'ada ',
    password: ' a ',
  });

  expect(data).toEqual({ url: SAVED_URL, username: 'ada', password: ' a ' });
});

test.each([
  [{ url: ' ' }, 'url'],
  [{ url: 'my server', password: '' }, 'url'],
  [{ url: '', password: '' }, 'url'],
  [{ url: 'http://cloud.example.org/dav' }, 'url'],
  [{ username: '' }, 'username'],
  [{ username: 'a:b' }, 'username'],
  [{ url: 'https://other.example.org/dav', password: '' }, 'password'],
])('%j has an error in %s', (overrides, fieldName) => {
  expect(parseAccount(overrides).error.issues[0].path).toEqual([fieldName]);
});

test('another directory on the saved host needs no password', () => {
  expect(parseAccount({ url: 'cloud.example.org/trips', password: '' }).success).toBe(true);
});
