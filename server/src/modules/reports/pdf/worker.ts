import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import type { PdfDocument } from './document.ts';

const TEMPLATES_DIRECTORY = fileURLToPath(new URL('../../../../templates', import.meta.url));

/** Noto Sans includes Devanagari. */
const FONT_FILES = [
  'noto-sans/400Regular/NotoSans_400Regular.ttf',
  'noto-sans/700Bold/NotoSans_700Bold.ttf',
  'noto-sans-telugu/400Regular/NotoSansTelugu_400Regular.ttf',
  'noto-sans-telugu/700Bold/NotoSansTelugu_700Bold.ttf',
];

const resolvePackageFile = createRequire(import.meta.url).resolve;
const fontBlobs = FONT_FILES.map(path =>
  readFileSync(resolvePackageFile(`@expo-google-fonts/${path}`)),
);
const compiler = NodeCompiler.create({ workspace: TEMPLATES_DIRECTORY, fontArgs: [{ fontBlobs }] });

export default function renderPdf(document: PdfDocument): Uint8Array {
  const source = {
    mainFilePath: join(TEMPLATES_DIRECTORY, 'document.typ'),
    inputs: { document: JSON.stringify(document) },
  };

  try {
    return compiler.pdf(source, { pdfTags: false });
  } finally {
    // Typst otherwise retains the layout of every document that it has rendered.
    compiler.evictCache(0);
  }
}
