import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStorage } from './file-storage.ts';

const SUBDIRECTORY_NAME_LENGTH = 2;

export function createDiskFileStorage(rootDirectory: string): FileStorage {
  function getFilePath(key: string): string {
    return path.join(rootDirectory, key.slice(0, SUBDIRECTORY_NAME_LENGTH), key);
  }

  return {
    async writeFile(key, bytes) {
      await mkdir(path.dirname(getFilePath(key)), { recursive: true });
      await writeFile(getFilePath(key), bytes, { flush: true });
    },
    readFile: key => readFile(getFilePath(key)),
    deleteFile: key => rm(getFilePath(key), { force: true }),
  };
}
