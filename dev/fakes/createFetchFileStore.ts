import type { FileStore } from '../../src/shared/application/ports/FileStore';

/** Holds files as `blob:` or `data:` URLs, which work in a browser and in Node.js. */
export function createFetchFileStore(): FileStore {
  const downloadUris: string[] = [];
  const deletedKeys = new Set<string>();

  return {
    async downloadFile({ url, headers, onProgress }) {
      const response = await fetch(url, { headers });
      const uri = URL.createObjectURL(await response.blob());
      downloadUris.push(uri);
      onProgress?.(1);
      return { statusCode: response.status, uri };
    },

    async deleteDownloads() {
      downloadUris.splice(0).forEach(uri => URL.revokeObjectURL(uri));
    },

    // The key is a `data:` URL, so the copy lasts as long as the key is stored.
    async retainFile({ uri, type }, uniqueName) {
      const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
      const base64 = btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
      return `data:${type};name=${uniqueName};base64,${base64}`;
    },

    async findRetainedFile(key) {
      return deletedKeys.has(key)
        ? null
        : { uri: key, name: 'retained', type: 'application/octet-stream' };
    },

    async deleteRetainedFile(key) {
      deletedKeys.add(key);
    },

    async createUploadBody({ uri, name }) {
      const body = new FormData();
      body.append('file', await (await fetch(uri)).blob(), name);
      return body;
    },
  };
}
