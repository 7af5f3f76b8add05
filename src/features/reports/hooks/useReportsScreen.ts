import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { ReportSummary } from '../../../shared/infrastructure/api/generated';
import { useApiQuery, type ApiQuery } from '../../../shared/infrastructure/query/useApiQuery';
import type { SharedDownload } from '../../files';
import { buildReportDownload, buildWorkbookDownload } from '../domain/reportDownloads';
import { useReportFilters, type ReportFilters } from './useReportFilters';

interface ReportsViewModel extends ReportFilters {
  isMonthly: boolean;
  query: ApiQuery<ReportSummary>;
  reportDownload: SharedDownload;
  workbookDownload: SharedDownload;
}

export function useReportsScreen(): ReportsViewModel {
  const api = useApi();
  const building = useBuilding();
  const filters = useReportFilters();
  const { kind, month, block, year } = filters.selection;
  const isMonthly = kind === 'monthly';

  const monthlyQuery = { buildingId: building.id, month, blockId: block?.id };
  const yearlyQuery = { buildingId: building.id, year };
  const query = useApiQuery(['reports', isMonthly ? monthlyQuery : yearlyQuery], () =>
    isMonthly
      ? api.getMonthlyReportSummary({ query: monthlyQuery })
      : api.getYearlyReportSummary({ query: yearlyQuery }),
  );

  return {
    ...filters,
    isMonthly,
    query,
    reportDownload: buildReportDownload(building, filters.selection),
    workbookDownload: buildWorkbookDownload(building, year),
  };
}
