import { useState } from 'react';
import type { Month } from '../../../shared/domain/calendar';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { CaretakerFlat } from '../../../shared/infrastructure/api/generated';
import type { Option } from '../../../shared/ui/components/options';
import type { CaretakerView } from '../domain/buildCaretakerView';
import {
  findNextUnreadFlat,
  formatMeterProgress,
  getDefaultReadingMonth,
  hasReading,
  listMeteredFlats,
  listReadingMonths,
} from '../domain/meter';
import { useCaretakerView } from './useCaretakerView';

export interface MeterScreenModel {
  month: Month;
  monthLabel: string;
  monthOptions: Option<Month>[];
  /** Why no reading can be entered. */
  closedReason: 'noMeters' | 'posted' | null;
  flats: CaretakerFlat[];
  nextFlat: CaretakerFlat | undefined;
  /** Every metered flat has a reading, and the month is still open for corrections. */
  isComplete: boolean;
  progressText: string | undefined;
  readFraction: number;
  selectMonth: (month: Month) => void;
}

function findClosedReason(view: CaretakerView, month: Month): MeterScreenModel['closedReason'] {
  if (!view.hasMeters) {
    return 'noMeters';
  }
  return view.postedMonths.includes(month) ? 'posted' : null;
}

export function useMeterScreen(): MeterScreenModel {
  const { formatDate } = useFormatters();
  const view = useCaretakerView();
  const [selectedMonth, selectMonth] = useState<Month>();
  const months = listReadingMonths(view);
  const month =
    months.find(candidate => candidate === selectedMonth) ?? getDefaultReadingMonth(view);
  const closedReason = findClosedReason(view, month);
  const flats = closedReason ? [] : listMeteredFlats(view.flats, month);
  const readFraction =
    flats.filter(flat => hasReading(flat, month)).length / Math.max(flats.length, 1);

  return {
    month,
    monthLabel: formatDate(month, 'monthYear'),
    monthOptions: months.map(value => ({ value, label: formatDate(value, 'month') })),
    closedReason,
    flats,
    nextFlat: findNextUnreadFlat(flats, month),
    isComplete: readFraction === 1,
    progressText: flats.length > 0 ? formatMeterProgress(flats, month) : undefined,
    readFraction,
    selectMonth,
  };
}
