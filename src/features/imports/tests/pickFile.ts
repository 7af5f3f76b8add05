import { readFileSync } from 'node:fs';
import { pressControl } from '../../../../dev/testing/appDriver';
import { buildPickedFile } from '../../../../dev/testing/testFiles';
import type { TestUser } from '../../../../dev/testing/testUsers';

export function readSample(fileName: string) {
  return readFileSync(`server/test/imports/fixtures/${fileName}`);
}

export async function pickFile({ device }: TestUser, content: Buffer | string) {
  device.documentPicker.pickDocument.mockResolvedValue(
    buildPickedFile('import', Buffer.from(content)),
  );
  await pressControl('Choose a file');
}
