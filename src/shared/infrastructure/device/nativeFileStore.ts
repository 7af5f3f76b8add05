import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { FileStore } from '../../application/ports/FileStore';

const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/downloads`;
const CONNECTION_TIMEOUT_MS = 15_000;
/** The server sends no bytes while it renders a report. */
const READ_TIMEOUT_MS = 120_000;

async function deleteIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export const nativeFileStore: FileStore = {
  async downloadFile({ url, headers, fileName, onProgress }) {
    const path = `${DOWNLOAD_DIRECTORY}/${fileName}`;
    await mkdir(DOWNLOAD_DIRECTORY);

    const { statusCode } = await downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      readTimeout: READ_TIMEOUT_MS,
      progressInterval: 100,
      // iOS emits progress events only when a `begin` callback is set.
      begin: () => onProgress?.(0),
      progress: ({ bytesWritten, contentLength }) =>
        onProgress?.(contentLength > 0 ? bytesWritten / contentLength : 0),
    }).promise;
    return { statusCode, uri: `file://${path}` };
  },

  deleteDownloads: () => deleteIfPresent(DOWNLOAD_DIRECTORY),

  async createUploadBody(file) {
    const body = new FormData();
    // React Native's FormData takes `{ uri, name, type }` where the web API takes a Blob.
    body.append('file', file as unknown as Blob);
    return body;
  },
};
