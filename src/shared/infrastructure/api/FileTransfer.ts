import type { AxiosProgressEvent } from 'axios';
import type { AppDependencies } from '../../application/AppDependencies';
import type { DownloadRequest, LocalFile } from '../../application/ports/FileStore';
import { ApiError, type ApiErrorCode } from './ApiError';
import { assertOnline } from './createApi';
import { client } from './generated/client.gen';
import type { SessionAuthorizer } from './SessionAuthorizer';

/** The URL template and parameters of a route, as in a generated type such as `DownloadFileData`. */
export interface DownloadRoute {
  url: string;
  path?: Record<string, unknown>;
  query: Record<string, unknown>;
}

/** Spread into the options of a generated call whose body is one file. */
interface UploadOptions {
  body: { file: Blob };
  bodySerializer: () => FormData;
  headers: Record<string, string>;
  timeout: number;
  onUploadProgress?: (event: AxiosProgressEvent) => void;
}

const UPLOAD_TIMEOUT_MS = 180_000;

/** A native download exposes no error body. */
const ERROR_CODES_BY_STATUS: Record<number, ApiErrorCode> = {
  400: 'validation_failed',
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
};

export class FileTransfer {
  constructor(
    private readonly dependencies: AppDependencies,
    private readonly authorizer: SessionAuthorizer,
  ) {}

  /** Returns the URI of the downloaded file. Rejects with an `ApiError`. */
  downloadFile(
    route: DownloadRoute,
    options: Pick<DownloadRequest, 'fileName' | 'onProgress'>,
  ): Promise<string> {
    const url = client.buildUrl({ ...route, baseURL: this.dependencies.apiUrl });

    return this.authorizer.sendWithSessionToken(async sessionToken => {
      assertOnline(this.dependencies);
      const { statusCode, uri } = await this.dependencies.fileStore
        .downloadFile({ ...options, url, headers: { Authorization: `Bearer ${sessionToken}` } })
        .catch(error => Promise.reject(new ApiError('server_unreachable', String(error))));

      if (statusCode !== 200) {
        const code = ERROR_CODES_BY_STATUS[statusCode] ?? 'internal_error';
        throw new ApiError(code, `Download of ${route.url} returned status ${statusCode}`);
      }
      return uri;
    });
  }

  /** Replaces the generated serializer, which would encode a React Native file part as JSON. */
  async buildUploadOptions(
    file: LocalFile,
    onProgress?: (fraction: number) => void,
  ): Promise<UploadOptions> {
    const formData = await this.dependencies.fileStore.createUploadBody(file);
    return {
      body: { file: file as unknown as Blob },
      bodySerializer: () => formData,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: event => onProgress?.(event.progress ?? 0),
    };
  }
}
