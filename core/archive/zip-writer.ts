import { Zip, ZipPassThrough } from 'fflate';

import { sumNumbers } from '@/core/numbers';

import { assertArchiveSize, assertEntryCount } from './archive-limits';
import { readInChunks, type ByteSource, type ChunkConsumer } from './byte-source';

/** An upper bound for the two headers of an entry. */
const ENTRY_OVERHEAD_BYTE_COUNT = 2048;

export interface ZipInput {
  name: string;
  source: ByteSource;
}

/** Streams the zip to `writeChunk`. Entries are stored uncompressed: images would not shrink. */
export async function writeZip(
  inputs: ZipInput[],
  modifiedAt: Date,
  writeChunk: ChunkConsumer,
): Promise<void> {
  assertEntryCount(inputs.length);
  assertArchiveSize(
    sumNumbers(inputs.map(({ source }) => source.byteCount + ENTRY_OVERHEAD_BYTE_COUNT)),
  );
  const outputChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) outputChunks.push(chunk);
  });
  const flushOutput = async () => {
    for (const chunk of outputChunks.splice(0)) await writeChunk(chunk);
  };

  for (const { name, source } of inputs) {
    const entry = new ZipPassThrough(name);
    entry.mtime = modifiedAt;
    zip.add(entry);
    await readInChunks(source, 0, source.byteCount, (chunk) => {
      entry.push(chunk);
      return flushOutput();
    });
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  await flushOutput();
}
