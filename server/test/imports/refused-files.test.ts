import { CFB } from '@e965/xlsx';
import { unzipSync, zipSync } from 'fflate';
import { performance } from 'node:perf_hooks';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/common/limits.ts';
import { createImportWorkers } from '../../src/modules/imports/import-workers.ts';
import { createTestBuilding } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { createImage } from '../support/files.ts';
import { buildStatement, readFixture } from './support.ts';

const ZIP_SIZE_FIELD_OFFSET = 22;

const context = setUpTestContext();
const oversizedArchive = zipSync(
  { 'sheet.xml': new Uint8Array(LIMITS.maxImportUncompressedBytes + 1) },
  { level: 1 },
);

function buildEncryptedWorkbook(): Buffer {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, 'EncryptedPackage', Buffer.alloc(64));
  return CFB.write(container, { type: 'buffer' });
}

function buildUnderstatedArchive() {
  const bytes = Buffer.from(oversizedArchive);
  bytes.writeUInt32LE(1, ZIP_SIZE_FIELD_OFFSET);
  return bytes;
}

function buildLongStatement(rowCount: number) {
  return buildStatement('02/01/27,CASH DEPOSIT,1\n'.repeat(rowCount));
}

async function uploadFile(kind: string, bytes: Buffer) {
  const { admin } = await createTestBuilding(context);
  return (await admin.uploadFile(`/imports/${kind}/preview`, bytes)).json();
}

describe.each(['flats', 'statements'])('POST /imports/%s/preview', kind => {
  it.each([
    ['a PDF', 'import_file_pdf', () => Buffer.from('%PDF-1.7\n')],
    ['an encrypted workbook', 'import_file_protected', buildEncryptedWorkbook],
    ['an empty file', 'import_file_empty', () => Buffer.alloc(0)],
    ['a photo', 'import_file_unreadable', () => createImage().jpeg().toBuffer()],
    [
      'a truncated workbook',
      'import_file_unreadable',
      () => readFixture('flats-typed.xlsx').subarray(0, 900),
    ],
    ['an oversized archive', 'import_size_limit_exceeded', () => Buffer.from(oversizedArchive)],
    ['an archive that understates its size', 'import_size_limit_exceeded', buildUnderstatedArchive],
    ['200,000 rows', 'import_row_limit_exceeded', () => buildLongStatement(200_000)],
    ['an oversized upload', 'file_too_large', () => Buffer.alloc(LIMITS.maxUploadBytes + 1)],
  ])('refuses %s with %s', async (_, code, buildBytes) => {
    expect(await uploadFile(kind, await buildBytes())).toMatchObject({ code });
  });
});

it('reads a workbook of exactly the uncompressed size limit', async () => {
  const entries = unzipSync(readFixture('flats-typed.xlsx'));
  const usedByteCount = Object.values(entries).reduce((total, bytes) => total + bytes.length, 0);
  const padding = new Uint8Array(LIMITS.maxImportUncompressedBytes - usedByteCount);
  const workbook = zipSync({ ...entries, 'padding.bin': padding }, { level: 1 });

  expect((await uploadFile('flats', Buffer.from(workbook))).rows).toHaveLength(5);
});

it('refuses one transaction more than the row limit', async () => {
  const body = await uploadFile('statements', buildLongStatement(LIMITS.maxImportRows + 1));

  expect(body).toMatchObject({ code: 'import_row_limit_exceeded', details: { limit: 20_000 } });
});

it('refuses more flats than a building can have', async () => {
  const bytes = Buffer.from(`Flat\n${'1\n'.repeat(LIMITS.maxFlatsPerBuilding + 1)}`);

  expect(await uploadFile('flats', bytes)).toMatchObject({ code: 'flat_limit_exceeded' });
});

it('refuses a flat list as a statement', async () => {
  expect(await uploadFile('statements', readFixture('flats-clean.csv'))).toMatchObject({
    code: 'statement_header_missing',
  });
});

it('leaves the event loop idle while it parses the longest statement', async ({
  onTestFinished,
}) => {
  const workers = createImportWorkers();
  onTestFinished(workers.close);
  const bytes = buildLongStatement(LIMITS.maxImportRows);
  const initialUtilization = performance.eventLoopUtilization();

  const { transactions } = await workers.runTask('readStatement', bytes);

  expect(performance.eventLoopUtilization(initialUtilization).utilization).toBeLessThan(0.5);
  expect(transactions).toHaveLength(LIMITS.maxImportRows);
});
