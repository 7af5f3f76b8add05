import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  unlink,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import type { FileStore } from '../../application/ports/FileStore';

const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/downloads`;
const RETAINED_DIRECTORY = `${DocumentDirectoryPath}/retained`;
const CONNECTION_TIMEOUT_MS = 15_000;
/** The server sends no bytes while it renders a report. */
const READ_TIMEOUT_MS = 120_000;

async function deleteIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** `copyFile` takes a path, or on Android a `content://` URI. */
function convertToSourcePath(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}

export const nativeFileStore: FileStore = {
  async downloadFile({ url, headers, fileName, onProgress }) {
    const path = `${DOWNLOAD_DIRECTORY}/${fileName}`;
    await mkdir(DOWNLOAD_DIRECTORY);

    const { statusCode } = await new Promise<DownloadResultT>((resolve, reject) => {
      downloadFile({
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
        // iOS leaves the promise pending when an interrupted download could be resumed.
        resumable: () => reject(new Error(`Download of ${fileName} was interrupted`)),
      }).promise.then(resolve, reject);
    });
    return { statusCode, uri: `file://${path}` };
  },

  deleteDownloads: () => deleteIfPresent(DOWNLOAD_DIRECTORY),

  // The key is a name and not a path, because iOS moves an app's directories when it is updated.
  async retainFile({ uri }, uniqueName) {
    await mkdir(RETAINED_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await copyFile(convertToSourcePath(uri), `${RETAINED_DIRECTORY}/${uniqueName}`);
    return uniqueName;
  },

  async findRetainedFile(key) {
    const path = `${RETAINED_DIRECTORY}/${key}`;
    const file = { uri: `file://${path}`, name: key, type: 'application/octet-stream' };
    return (await exists(path)) ? file : null;
  },

  deleteRetainedFile: key => deleteIfPresent(`${RETAINED_DIRECTORY}/${key}`),

  async createUploadBody(file) {
    const body = new FormData();
    // React Native's FormData takes `{ uri, name, type }` where the web API takes a Blob.
    body.append('file', file as unknown as Blob);
    return body;
  },
};
