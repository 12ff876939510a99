import { z } from 'zod';

import { getTransportSecurity, hasSameOrigin, normalizeServerUrl } from './serverUrl';

export interface SyncAccount {
  /** The result of `normalizeServerUrl`. */
  url: string;
  username: string;
  /** In the form, the empty string stands for the saved password. */
  password: string;
}

function findUrlError(text: string): string | null {
  if (text.trim() === '') return 'Enter your server’s WebDAV address.';
  const url = normalizeServerUrl(text);
  if (url === null) return 'This isn’t a web address. Check it for typos.';
  if (getTransportSecurity(url) !== 'publicCleartext') return null;
  return 'Use https://. Over http://, others could read your password and places.';
}

const urlSchema = z
  .string()
  .superRefine((text, context) => {
    const message = findUrlError(text);
    if (message) context.addIssue({ code: 'custom', message });
  })
  .overwrite((text) => normalizeServerUrl(text) ?? text);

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
    .refine(
      ({ url, password }) => password !== '' || hasSameOrigin(normalizeServerUrl(url), savedUrl),
      {
        path: ['password'],
        message: 'Enter the app password for this server.',
      },
    );
}
