import { getCalendarDate } from '../../../shared/domain/calendar';
import { buildFileRoute, type SharedDownload } from '../../files';

export function buildAuditDownload(
  buildingId: string,
  { reportFileId, createdAt }: { reportFileId: string; createdAt: string },
): SharedDownload {
  const route = buildFileRoute(buildingId, reportFileId);
  return { route, baseName: `Handover ${getCalendarDate(createdAt)}`, extension: 'pdf' };
}
