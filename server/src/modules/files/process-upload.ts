import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { BadRequestError } from '../../common/errors.ts';
import { LIMITS } from '../../common/limits.ts';
import type { FileContent } from './store-file.ts';

const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MAX_IMAGE_EDGE = 3_200;
const THUMBNAIL_EDGE = 240;

// Each image is decoded once, so sharp's operation cache would only hold memory.
sharp.cache(false);

/** Re-encoding applies the EXIF orientation and drops all metadata, including the location. */
function encodeJpeg(bytes: Buffer, maxEdge: number): Promise<Buffer> {
  return sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
}

function rejectDamagedImage(): never {
  throw new BadRequestError('file_damaged', 'Image in field "file" cannot be decoded');
}

/** Determines the type from the bytes; the client's file name and content type are ignored. */
export async function processUpload(bytes: Buffer): Promise<FileContent> {
  const detectedType = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.mime ?? 'unknown';
  if (detectedType === 'application/pdf') {
    return { contentType: detectedType, full: bytes };
  }
  if (!IMAGE_TYPES.includes(detectedType)) {
    throw new BadRequestError(
      'file_type_unsupported',
      `File type is ${detectedType}, expected JPEG, PNG, WebP or PDF`,
    );
  }

  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(rejectDamagedImage);
  const limit = LIMITS.maxImageMegapixels;
  if (width * height > limit * 1e6) {
    throw new BadRequestError(
      'image_too_large',
      `Image of ${width}x${height} pixels exceeds the limit of ${limit} megapixels`,
      { limit },
    );
  }

  const full = await encodeJpeg(bytes, MAX_IMAGE_EDGE).catch(rejectDamagedImage);
  return { contentType: 'image/jpeg', full, thumbnail: await encodeJpeg(full, THUMBNAIL_EDGE) };
}
