import { Unzip, UnzipInflate } from 'fflate';
import { BadRequestError } from '../../../common/errors.ts';
import { LIMITS } from '../../../common/limits.ts';

/** Deflate expands by at most 1,032 times, so one chunk yields at most 17 MB. */
const CHUNK_BYTES = 16 * 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

function assertByteCount(byteCount: number): void {
  if (byteCount > LIMITS.maxImportUncompressedBytes) {
    const limit = LIMITS.maxImportUncompressedBytes / BYTES_PER_MEGABYTE;
    const message = `File exceeds the limit of ${limit} MB uncompressed`;
    throw new BadRequestError('import_size_limit_exceeded', message, { limit });
  }
}

/** Counts the inflated bytes too, because an entry's declared size can be absent or wrong. */
export function assertArchiveSize(bytes: Uint8Array): void {
  let inflatedByteCount = 0;
  const archive = new Unzip(entry => {
    assertByteCount(inflatedByteCount + (entry.originalSize ?? 0));
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      inflatedByteCount += chunk.length;
    };
    entry.start();
  });
  archive.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const endOffset = offset + CHUNK_BYTES;
    archive.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    assertByteCount(inflatedByteCount);
  }
}
