import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createDiskFileStorage } from '../../src/gateways/disk-file-storage.ts';
import { addTestMember, createTestBuilding } from '../support/buildings.ts';
import { runJobsOn, setUpTestContext } from '../support/context.ts';
import { createImage, uploadPhoto } from '../support/files.ts';

const context = setUpTestContext();
const TEN_MEGABYTES = 10 * 1024 * 1024;

function createPdf(byteCount: number) {
  return Buffer.from('%PDF-1.7\n'.padEnd(byteCount));
}

async function uploadBytes(bytes: Buffer) {
  const { admin } = await createTestBuilding(context);
  const body = (await admin.uploadFile('/files', bytes, 'bill.png')).json();
  const downloadBytes = async (variant = 'full') =>
    (await admin.get(`/files/${body.id}`, { variant })).rawPayload;
  return { body, downloadBytes };
}

describe('POST /files', () => {
  it('stores a 10 MB PDF named .png as a PDF', async () => {
    const { body, downloadBytes } = await uploadBytes(createPdf(TEN_MEGABYTES));

    expect(body.contentType).toBe('application/pdf');
    expect((await downloadBytes()).equals(createPdf(TEN_MEGABYTES))).toBe(true);
  });

  it('strips the location from a photo', async () => {
    const photo = createImage().withExif({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '17/1 23/1 0/1' },
    });
    const { downloadBytes } = await uploadBytes(await photo.jpeg().toBuffer());

    expect((await sharp(await downloadBytes()).metadata()).exif).toBeUndefined();
  });

  it('makes an upright thumbnail of a rotated photo', async () => {
    const photo = createImage(800, 400).withMetadata({ orientation: 6 });
    const { downloadBytes } = await uploadBytes(await photo.jpeg().toBuffer());

    expect(await sharp(await downloadBytes('thumbnail')).metadata()).toMatchObject({
      width: 120,
      height: 240,
    });
  });

  it.each([
    ['file_type_unsupported', async () => Buffer.from('<svg></svg>')],
    ['file_type_unsupported', async () => Buffer.alloc(0)],
    ['file_damaged', async () => (await createImage(400, 400).png().toBuffer()).subarray(0, 200)],
    ['image_too_large', () => createImage(10_000, 5_001).png().toBuffer()],
    ['file_too_large', async () => createPdf(TEN_MEGABYTES + 1)],
  ])('refuses a file with %s', async (expectedCode, createBytes) => {
    expect((await uploadBytes(await createBytes())).body.code).toBe(expectedCode);
  });

  it('reports a failed disk write', async () => {
    vi.spyOn(context.fileStorage, 'writeFile').mockRejectedValue(new Error('Simulated ENOSPC'));

    expect((await uploadBytes(createPdf(100))).body.code).toBe('file_storage_failed');
  });
});

describe('an unattached file', () => {
  it('is hidden from everyone but its uploader', async () => {
    const building = await createTestBuilding(context);
    const fileId = await uploadPhoto(await addTestMember(building, 'owner'));

    expect((await building.admin.get(`/files/${fileId}`)).statusCode).toBe(404);
  });

  it.each([
    ['2027-02-10', 200],
    ['2027-02-12', 404],
  ])('uploaded on 12 January answers on %s with %i', async (date, expectedStatus) => {
    const { admin } = await createTestBuilding(context);
    const fileId = await uploadPhoto(admin);

    await runJobsOn(context, date);

    expect((await admin.get(`/files/${fileId}`)).statusCode).toBe(expectedStatus);
  });
});

describe('disk storage', () => {
  it('reads what it wrote', async () => {
    const directory = await mkdtemp(path.join(tmpdir(), 'nilayam-files-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const storage = createDiskFileStorage(directory);

    await storage.writeFile('abc.full', Buffer.from('bytes'));

    expect(String(await storage.readFile('abc.full'))).toBe('bytes');
  });
});
