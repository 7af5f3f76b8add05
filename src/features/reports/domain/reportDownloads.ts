import { formatFinancialYear, type Month } from '../../../shared/domain/calendar';
import type {
  Block,
  Building,
  DownloadMonthlyReportData,
  DownloadWorkbookData,
  DownloadYearlyReportData,
} from '../../../shared/infrastructure/api/generated';
import type { SharedDownload } from '../../files';

export const REPORT_KINDS = ['monthly', 'yearly'] as const;

/** `month` and `block` apply to a monthly report, and `year` to a yearly one. */
export interface ReportSelection {
  kind: (typeof REPORT_KINDS)[number];
  month: Month;
  block: Block | undefined;
  year: number;
}

export function buildReportDownload(
  { id: buildingId, name }: Building,
  { kind, month, block, year }: ReportSelection,
): SharedDownload {
  if (kind === 'yearly') {
    const route: DownloadYearlyReportData = { url: '/reports/yearly', query: { buildingId, year } };
    return {
      route,
      baseName: `${name} Yearly report ${formatFinancialYear(year)}`,
      extension: 'pdf',
    };
  }

  const route: DownloadMonthlyReportData = {
    url: '/reports/monthly',
    query: { buildingId, month, blockId: block?.id },
  };
  return { route, baseName: `${name} ${block?.name ?? ''} Report ${month}`, extension: 'pdf' };
}

export function buildWorkbookDownload(
  { id: buildingId, name }: Building,
  year: number,
): SharedDownload {
  const route: DownloadWorkbookData = { url: '/exports/books', query: { buildingId, year } };
  return { route, baseName: `${name} Books ${formatFinancialYear(year)}`, extension: 'xlsx' };
}
