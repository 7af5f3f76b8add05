import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { PickResult } from '../../src/shared/application/ports/PhotoPicker';

export const TEST_PHOTO_PATH = path.join(__dirname, 'photo.png');

/** The result of a picker in which the user chose a file with this content. */
export function buildPickedFile(name: string, bytes: Buffer) {
  const type = 'application/octet-stream';
  return {
    status: 'picked',
    file: { name, type, uri: `data:${type};base64,${bytes.toString('base64')}` },
  } satisfies PickResult;
}

export const PICKED_PHOTO = buildPickedFile('photo.png', readFileSync(TEST_PHOTO_PATH));
export const PICKED_PDF = buildPickedFile('contract.pdf', Buffer.from('%PDF-1.7\n'));
