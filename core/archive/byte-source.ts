/** Checksumming one chunk without a JIT takes about a frame. */
const CHUNK_BYTE_COUNT = 512 * 1024;

/** Random access to a file that may be too large for memory. */
export interface ByteSource {
  byteCount: number;
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

export type ChunkConsumer = (chunk: Uint8Array) => Promise<void> | void;

export function createByteSource(bytes: Uint8Array): ByteSource {
  return {
    byteCount: bytes.length,
    readRange: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

export async function readInChunks(
  source: ByteSource,
  offset: number,
  length: number,
  consumeChunk: ChunkConsumer,
): Promise<void> {
  const endOffset = offset + length;
  for (let position = offset; position < endOffset; position += CHUNK_BYTE_COUNT) {
    const chunkLength = Math.min(CHUNK_BYTE_COUNT, endOffset - position);
    await consumeChunk(await source.readRange(position, chunkLength));
  }
}
