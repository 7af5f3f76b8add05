import type { FileStorage } from '../../src/gateways/file-storage.ts';

export function createMemoryFileStorage(): FileStorage {
  const contents = new Map<string, Buffer>();

  return {
    writeFile: (key, bytes) => Promise.resolve(void contents.set(key, bytes)),
    deleteFile: key => Promise.resolve(void contents.delete(key)),
    readFile(key) {
      const bytes = contents.get(key);
      return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`No file has key ${key}`));
    },
  };
}
