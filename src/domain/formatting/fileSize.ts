const BYTES_PER_KB = 1024;
export const BYTES_PER_MB = 1024 * BYTES_PER_KB;
const BYTES_PER_GB = 1024 * BYTES_PER_MB;

/** Returns, for example, "12 KB" or "3.4 MB". */
export function formatFileSize(byteCount: number): string {
  if (byteCount < BYTES_PER_MB) return `${Math.ceil(byteCount / BYTES_PER_KB)} KB`;
  if (byteCount < BYTES_PER_GB) return `${(byteCount / BYTES_PER_MB).toFixed(1)} MB`;
  return `${(byteCount / BYTES_PER_GB).toFixed(1)} GB`;
}
