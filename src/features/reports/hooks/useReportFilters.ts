import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { formatFinancialYear, getFinancialYear, type Month } from '../../../shared/domain/calendar';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import { useListApiQuery } from '../../../shared/infrastructure/query/useApiQuery';
import type { ChoiceProps, Option } from '../../../shared/ui/components/options';
import { useCurrentMonth } from '../../../shared/ui/hooks/useToday';
import { REPORT_KINDS, type ReportSelection } from '../domain/reportDownloads';

export interface ReportFilters {
  selection: ReportSelection;
  kindChoice: ChoiceProps<ReportSelection['kind']>;
  yearChoice: ChoiceProps<number>;
  /** Null for a building without blocks. */
  blockChoice: ChoiceProps<string | null> | null;
  setMonth: (month: Month) => void;
}

/** Newest first. */
function listYearOptions(firstMonth: Month, lastMonth: Month): Option<number>[] {
  const options: Option<number>[] = [];
  for (let year = getFinancialYear(lastMonth); year >= getFinancialYear(firstMonth); year -= 1) {
    options.push({ value: year, label: formatFinancialYear(year) });
  }
  return options;
}

export function useReportFilters(): ReportFilters {
  const { t } = useTranslation(['reports', 'finances', 'flats']);
  const { formatBlockName } = useFormatters();
  const api = useApi();
  const building = useBuilding();
  const currentMonth = useCurrentMonth();
  const [kind, setKind] = useState<ReportSelection['kind']>('monthly');
  const [month, setMonth] = useState(currentMonth);
  const [year, setYear] = useState(getFinancialYear(currentMonth));
  const [blockId, setBlockId] = useState<string | null>(null);

  const query = { buildingId: building.id };
  const blocks = useListApiQuery(['blocks', query], () => api.listBlocks({ query })).data ?? [];
  const block = blocks.find(({ id }) => id === blockId);

  const kindOptions = REPORT_KINDS.map(value => ({ value, label: t(`kinds.${value}`) }));
  const yearOptions = listYearOptions(building.startMonth, currentMonth);
  const blockChoice = {
    label: t('flats:block'),
    options: [
      { value: null, label: t('wholeBuilding') },
      ...blocks.map(({ id, name }) => ({ value: id, label: formatBlockName(name) })),
    ],
    value: block?.id ?? null,
    onChange: setBlockId,
  };

  return {
    selection: { kind, month, block, year },
    kindChoice: { label: t('kind'), options: kindOptions, value: kind, onChange: setKind },
    yearChoice: { label: t('finances:year'), options: yearOptions, value: year, onChange: setYear },
    blockChoice: blocks.length > 0 ? blockChoice : null,
    setMonth,
  };
}
