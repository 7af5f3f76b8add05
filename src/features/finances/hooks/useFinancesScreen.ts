import { useState } from 'react';
import { useBuilding } from '../../../shared/application/buildingContext';
import { formatFinancialYear, getFinancialYear } from '../../../shared/domain/calendar';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { YearlyFinances } from '../../../shared/infrastructure/api/generated';
import { useApiQuery, type ApiQuery } from '../../../shared/infrastructure/query/useApiQuery';
import type { Option } from '../../../shared/ui/components/options';
import { useCurrentMonth } from '../../../shared/ui/hooks/useToday';

interface FinancesViewModel {
  query: ApiQuery<YearlyFinances>;
  year: number;
  isCurrentYear: boolean;
  /** Newest first, back to the year of the building's start month. */
  yearOptions: Option<number>[];
  setYear: (year: number) => void;
}

export function useFinancesScreen(): FinancesViewModel {
  const api = useApi();
  const building = useBuilding();
  const currentYear = getFinancialYear(useCurrentMonth());
  const [year, setYear] = useState(currentYear);

  const parameters = { buildingId: building.id, year };
  const query = useApiQuery(['finances', parameters], () =>
    api.getYearlyFinances({ query: parameters }),
  );

  const yearCount = currentYear - getFinancialYear(building.startMonth) + 1;
  const yearOptions = Array.from({ length: yearCount }, (_, index) => ({
    value: currentYear - index,
    label: formatFinancialYear(currentYear - index),
  }));

  return { query, year, isCurrentYear: year === currentYear, yearOptions, setYear };
}
