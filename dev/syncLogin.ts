/** The account on every WebDAV server that the preview and the tests start on loopback. */
export const SYNC_LOGIN = { username: 'traveller', password: 'someplace-dev' };

/** Servers expect UTF-8 credentials, and axios encodes a username as Latin-1 by default. */
export const NON_ASCII_SYNC_LOGIN = { username: 'zoë-旅', password: 'pä:ss wörd-鍵' };
