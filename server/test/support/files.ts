import sharp from 'sharp';
import { readBody, type ApiClient } from '../../dev/api-client.ts';

export function createImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** Returns the id of a new, unattached photo. */
export async function uploadPhoto(client: ApiClient) {
  const bytes = await createImage().jpeg().toBuffer();
  return (await readBody<{ id: string }>(client.uploadFile('/files', bytes))).id;
}
