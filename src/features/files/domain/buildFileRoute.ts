import type { DownloadFileData } from '../../../shared/infrastructure/api/generated';

export type FileVariant = NonNullable<DownloadFileData['query']['variant']>;

export function buildFileRoute(
  buildingId: string,
  id: string,
  variant: FileVariant = 'full',
): DownloadFileData {
  return { url: '/files/{id}', path: { id }, query: { buildingId, variant } };
}
