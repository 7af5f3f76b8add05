import { useQuery } from '@tanstack/react-query';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi, useFileTransfer } from '../../../shared/infrastructure/api/apiContext';
import type { StoredFile } from '../../../shared/infrastructure/api/generated';
import { useApiQuery, type ApiQuery } from '../../../shared/infrastructure/query/useApiQuery';
import { buildFileRoute, type FileVariant } from '../domain/buildFileRoute';

/** A stored file never changes, so neither query is refetched once it has data. */
const IMMUTABLE = { staleTime: 'static' } as const;

export function useFileMetadataQuery(id: string): ApiQuery<StoredFile> {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  return useApiQuery(
    ['fileMetadata', { ...query, id }],
    () => api.getFileMetadata({ query, path: { id } }),
    IMMUTABLE,
  );
}

/** Downloads a photo. `data` is its local URI. */
export function usePhotoQuery(id: string, variant: FileVariant): ApiQuery<string> {
  const fileTransfer = useFileTransfer();
  const buildingId = useBuilding().id;

  return useQuery({
    queryKey: ['photo', { buildingId, id, variant }],
    queryFn: () =>
      fileTransfer.downloadFile(buildFileRoute(buildingId, id, variant), {
        fileName: `${id}-${variant}.jpg`,
      }),
    ...IMMUTABLE,
  });
}
