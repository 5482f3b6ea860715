import { Inflate, strFromU8, ZipPassThrough } from 'fflate';

import { UserFacingError } from '@/core/errors';
import { sumNumbers } from '@/core/numbers';

import { assertArchiveSize, assertEntryCount } from './archive-limits';
import { readInChunks, type ByteSource, type ChunkConsumer } from './byte-source';

// The central directory is read here because neither fflate reader fits a large backup: `unzipSync`
// needs the whole file in memory, and the streaming `Unzip` finds the end of an entry by scanning
// for signatures, which image data can contain. Neither verifies checksums.
// Field offsets are those of PKWARE's APPNOTE, section 4.3.

const END_RECORD = { signature: 0x06054b50, length: 22 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_BYTE_COUNT = 10e6;
const ENCRYPTED_FLAG = 1;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
/** Deflate expands up to 1032 times, so small slices bound the memory use of a false size. */
const INFLATE_SLICE_BYTE_COUNT = 8192;

export interface ZipEntry {
  name: string;
  flags: number;
  method: number;
  checksum: number;
  packedByteCount: number;
  byteCount: number;
  headerOffset: number;
}

export async function listZipEntries(source: ByteSource): Promise<ZipEntry[]> {
  assertArchiveSize(source.byteCount);
  const endRecord = await readEndRecord(source);
  const entryCount = endRecord.getUint16(10, true);
  const directoryByteCount = endRecord.getUint32(12, true);
  assertEntryCount(entryCount);
  assertValidZip(directoryByteCount <= MAX_DIRECTORY_BYTE_COUNT);
  const directory = await readView(source, endRecord.getUint32(16, true), directoryByteCount);

  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < directoryByteCount) {
    const { entry, headerByteCount } = parseDirectoryHeader(directory, offset);
    entries.push(entry);
    offset += headerByteCount;
  }
  assertValidZip(entries.length === entryCount);
  assertArchiveSize(
    sumNumbers(entries.map((entry) => Math.max(entry.byteCount, entry.packedByteCount))),
  );
  return entries;
}

/** The chunks can be trusted only once this resolves, after the size and checksum are verified. */
export async function extractZipEntry(
  source: ByteSource,
  entry: ZipEntry,
  consumeChunk: ChunkConsumer,
): Promise<void> {
  if (entry.flags & ENCRYPTED_FLAG || ![STORED_METHOD, DEFLATE_METHOD].includes(entry.method)) {
    throw new UserFacingError('archive.errors.unsupportedZip');
  }
  const header = await readView(source, entry.headerOffset, LOCAL_HEADER.length);
  assertValidZip(header.getUint32(0, true) === LOCAL_HEADER.signature);
  const nameAndExtraLength = header.getUint16(26, true) + header.getUint16(28, true);
  const dataOffset = entry.headerOffset + LOCAL_HEADER.length + nameAndExtraLength;
  assertValidZip(dataOffset + entry.packedByteCount <= source.byteCount);

  // fflate exposes its CRC-32 only through this class.
  const verifier = new ZipPassThrough(entry.name);
  verifier.ondata = () => {};
  const verifyChunk: ChunkConsumer = (chunk) => {
    assertValidZip(verifier.size + chunk.length <= entry.byteCount);
    verifier.push(chunk);
    return consumeChunk(chunk);
  };
  const consumePackedChunk =
    entry.method === DEFLATE_METHOD ? createInflater(verifyChunk) : verifyChunk;
  await readInChunks(source, dataOffset, entry.packedByteCount, consumePackedChunk);
  verifier.push(new Uint8Array(), true);
  assertValidZip(verifier.size === entry.byteCount && verifier.crc >>> 0 === entry.checksum);
}

function createInflater(consumeChunk: ChunkConsumer): ChunkConsumer {
  const inflatedChunks: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => inflatedChunks.push(chunk));
  return async (packedChunk) => {
    for (let offset = 0; offset < packedChunk.length; offset += INFLATE_SLICE_BYTE_COUNT) {
      try {
        inflate.push(packedChunk.subarray(offset, offset + INFLATE_SLICE_BYTE_COUNT));
      } catch (cause) {
        throw new UserFacingError('archive.errors.damaged', {}, { cause });
      }
      for (const chunk of inflatedChunks.splice(0)) await consumeChunk(chunk);
    }
  };
}

async function readEndRecord(source: ByteSource): Promise<DataView> {
  const tailLength = Math.min(source.byteCount, END_RECORD.length + MAX_COMMENT_LENGTH);
  const tail = await readView(source, source.byteCount - tailLength, tailLength);
  for (let offset = tailLength - END_RECORD.length; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) === END_RECORD.signature) {
      return new DataView(tail.buffer, tail.byteOffset + offset, END_RECORD.length);
    }
  }
  throw new UserFacingError('archive.errors.truncated');
}

function parseDirectoryHeader(directory: DataView, offset: number) {
  const nameOffset = offset + DIRECTORY_HEADER.length;
  assertValidZip(nameOffset <= directory.byteLength);
  assertValidZip(directory.getUint32(offset, true) === DIRECTORY_HEADER.signature);
  const readUint16 = (fieldOffset: number) => directory.getUint16(offset + fieldOffset, true);
  const readUint32 = (fieldOffset: number) => directory.getUint32(offset + fieldOffset, true);
  const nameLength = readUint16(28);
  const extraAndCommentLength = readUint16(30) + readUint16(32);
  assertValidZip(nameOffset + nameLength <= directory.byteLength);
  const nameBytes = new Uint8Array(directory.buffer, directory.byteOffset + nameOffset, nameLength);
  const entry: ZipEntry = {
    // Zips repacked on Windows may use backslashes, and on macOS decomposed accents.
    name: strFromU8(nameBytes).replaceAll('\\', '/').normalize('NFC'),
    flags: readUint16(8),
    method: readUint16(10),
    checksum: readUint32(16),
    packedByteCount: readUint32(20),
    byteCount: readUint32(24),
    headerOffset: readUint32(42),
  };
  return { entry, headerByteCount: DIRECTORY_HEADER.length + nameLength + extraAndCommentLength };
}

async function readView(source: ByteSource, offset: number, length: number): Promise<DataView> {
  assertValidZip(offset + length <= source.byteCount);
  const bytes = await source.readRange(offset, length);
  assertValidZip(bytes.length === length);
  return new DataView(bytes.buffer, bytes.byteOffset, length);
}

function assertValidZip(condition: boolean): void {
  if (!condition) throw new UserFacingError('archive.errors.damaged');
}
