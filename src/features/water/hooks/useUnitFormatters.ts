import { useTranslation } from 'react-i18next';
import { formatUnits } from '../../../shared/domain/units';
import type { MeterValues } from '../domain/readingValues';

interface UnitFormatters {
  /** `16 units`. */
  formatConsumption: (units: number) => string;
  /** `950 → 960`, or whichever reading is known. Null if neither is. */
  formatReadings: (values: MeterValues) => string | null;
}

function formatRange(firstReading: number, lastReading: number): string {
  return `${formatUnits(firstReading)} → ${formatUnits(lastReading)}`;
}

export function useUnitFormatters(): UnitFormatters {
  const { t } = useTranslation('water');

  function formatReadings({
    previousReading,
    reading,
    oldMeterFinal,
    newMeterFirst,
  }: MeterValues): string | null {
    if (previousReading === null) {
      return reading === null ? null : t('readings.currentOnly', { reading: formatUnits(reading) });
    }
    if (reading === null) {
      return t('readings.previousOnly', { reading: formatUnits(previousReading) });
    }
    if (oldMeterFinal === null || newMeterFirst === null) {
      return formatRange(previousReading, reading);
    }
    return t('readings.replaced', {
      oldRange: formatRange(previousReading, oldMeterFinal),
      newRange: formatRange(newMeterFirst, reading),
    });
  }

  return {
    formatConsumption: units => t('units', { count: units, units: formatUnits(units) }),
    formatReadings,
  };
}
