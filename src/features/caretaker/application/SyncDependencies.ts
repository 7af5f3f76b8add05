import type { AppDependencies } from '../../../shared/application/AppDependencies';
import type { SessionStore } from '../../../shared/application/SessionStore';
import type { FileTransfer } from '../../../shared/infrastructure/api/FileTransfer';
import type { NilayamApi } from '../../../shared/infrastructure/api/generated';

export interface SyncDependencies extends Pick<AppDependencies, 'clock' | 'fileStore' | 'storage'> {
  api: NilayamApi;
  fileTransfer: FileTransfer;
  sessionStore: SessionStore;
}
