import { z } from 'zod';

import { getTransportSecurity, hasSameOrigin, normalizeServerUrl } from './serverUrl';

export interface SyncAccount {
  /** The result of `normalizeServerUrl`. */
  url: string;
  username: string;
  /** In the form, the empty string stands for the saved password. */
  password: string;
}

const urlSchema = z
  .string()
  .trim()
  .min(1, { message: 'Enter your server’s WebDAV address.', abort: true })
  .transform(normalizeServerUrl)
  .pipe(z.string('Enter an address like https://cloud.example.org/dav/places.'))
  .refine(
    (url) => getTransportSecurity(url) !== 'publicCleartext',
    'Use https://. Over http://, others could read your password and places.',
  );

const usernameSchema = z
  .string()
  .trim()
  .min(1, 'Enter your username.')
  // Basic authentication separates the username from the password with a colon.
  .regex(/^[^:]*$/, 'A username can’t contain a colon.');

/** The password is optional only on the origin of `savedUrl`, so no other host receives it. */
export function buildSyncAccountSchema(
  savedUrl: string | null,
): z.ZodType<SyncAccount, SyncAccount> {
  return z
    .object({ url: urlSchema, username: usernameSchema, password: z.string() })
    .refine(({ url, password }) => password !== '' || hasSameOrigin(url, savedUrl), {
      path: ['password'],
      message: 'Enter the app password for this server.',
    });
}
