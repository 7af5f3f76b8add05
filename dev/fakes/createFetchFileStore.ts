import type { FileStore } from '../../src/shared/application/ports/FileStore';

/** Holds files as `blob:` or `data:` URLs, which work in a browser and in Node.js. */
export function createFetchFileStore(): FileStore {
  const downloadUris: string[] = [];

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

    async createUploadBody({ uri, name }) {
      const body = new FormData();
      body.append('file', await (await fetch(uri)).blob(), name);
      return body;
    },
  };
}
