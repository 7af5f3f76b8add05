import { createRequiredContext } from '../../application/createRequiredContext';
import type { FileTransfer } from './FileTransfer';
import type { NilayamApi } from './generated';

export const [ApiProvider, useApi] = createRequiredContext<NilayamApi>('ApiProvider');

export const [FileTransferProvider, useFileTransfer] =
  createRequiredContext<FileTransfer>('FileTransferProvider');
