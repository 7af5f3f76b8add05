export interface LocalFile {
  uri: string;
  name: string;
  /** A hint only: the server determines the type from the bytes. */
  type: string;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  /** ASCII, because some apps refuse a shared file with another name. */
  fileName: string;
  onProgress?: (fraction: number) => void;
}

export interface DownloadResult {
  statusCode: number;
  /** Valid only when `statusCode` is 200. */
  uri: string;
}

export interface FileStore {
  /** Rejects only when no response arrives. */
  downloadFile(request: DownloadRequest): Promise<DownloadResult>;
  deleteDownloads(): Promise<void>;
  /** Copies a temporary file to storage that the system never clears. Returns the copy's key. */
  retainFile(file: LocalFile, uniqueName: string): Promise<string>;
  findRetainedFile(key: string): Promise<LocalFile | null>;
  deleteRetainedFile(key: string): Promise<void>;
  /** Returns a multipart body with `file` in the field named `file`. */
  createUploadBody(file: LocalFile): Promise<FormData>;
}
