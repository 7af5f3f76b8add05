import { getCalendarDate } from '../../../shared/domain/calendar';
import type { DownloadFileData } from '../../../shared/infrastructure/api/generated';
import type { SharedDownload } from '../../files';

export function buildAuditDownload(
  buildingId: string,
  { reportFileId, createdAt }: { reportFileId: string; createdAt: string },
): SharedDownload {
  const route: DownloadFileData = {
    url: '/files/{id}',
    path: { id: reportFileId },
    query: { buildingId },
  };
  return { route, baseName: `Handover ${getCalendarDate(createdAt)}`, extension: 'pdf' };
}
