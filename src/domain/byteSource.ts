/** Random access to a file that may not fit in memory. */
export interface ByteSource {
  /** In bytes. */
  size: number;
  /** Returns fewer than `length` bytes at the end of the source. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export function createByteSource(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}
