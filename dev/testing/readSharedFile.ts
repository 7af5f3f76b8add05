import { resolveObjectURL } from 'node:buffer';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { waitFor } from '@testing-library/react-native';
import type { TestDevice } from './createTestDevice';

/** Waits for the share sheet to open, and returns its file with the content. */
export async function readSharedFile({ shareSheet }: TestDevice) {
  await waitFor(() => expect(shareSheet.shareFile).toHaveBeenCalled());
  const [file] = shareSheet.shareFile.mock.lastCall!;
  const bytes = Buffer.from(await resolveObjectURL(file.uri)!.arrayBuffer());
  return { ...file, bytes };
}

/** Extracts the text in a child process, because Jest cannot load the ES module of PDF.js. */
export async function readSharedPdfText(device: TestDevice) {
  const { bytes } = await readSharedFile(device);
  return execFileSync(process.execPath, ['--import', 'tsx', 'dev/print-pdf-text.ts'], {
    cwd: path.join(__dirname, '../../server'),
    input: bytes,
    encoding: 'utf8',
  });
}
