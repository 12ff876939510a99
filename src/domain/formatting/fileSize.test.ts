import { formatFileSize } from './fileSize';

test.each([
  [200, '1 KB'],
  [12 * 1024, '12 KB'],
  [3.44 * 1024 ** 2, '3.4 MB'],
  [1.5 * 1024 ** 3, '1.5 GB'],
])('%d bytes are formatted as %s', (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});
