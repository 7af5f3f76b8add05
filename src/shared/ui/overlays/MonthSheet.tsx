import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  formatFinancialYear,
  getFinancialYear,
  listFinancialYearMonths,
  type Month,
} from '../../domain/calendar';
import { useFormatters } from '../../i18n/useFormatters';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { TouchTarget } from '../components/TouchTarget';
import { Sheet, type SlideOut } from './Sheet';

interface MonthSheetProps {
  title: string;
  value: Month;
  minMonth: Month;
  maxMonth: Month;
  onChange: (month: Month) => void;
  onClose: () => void;
}

export function MonthSheet({
  title,
  value,
  minMonth,
  maxMonth,
  onChange,
  onClose,
}: MonthSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [year, setYear] = useState(getFinancialYear(value));

  function selectMonth(month: Month): void {
    onClose();
    onChange(month);
  }

  function renderMonth(month: Month, slideOut: SlideOut): ReactElement {
    const isSelected = month === value;
    const isDisabled = month < minMonth || month > maxMonth;
    return (
      <TouchTarget
        key={month}
        role="radio"
        aria-label={formatDate(month, 'monthYear')}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => slideOut(() => selectMonth(month))}
        minHeight={48}
        className={`grow basis-[30%] items-center justify-center rounded-xl ${isSelected ? 'bg-primary' : 'bg-muted'} ${isDisabled ? 'opacity-30' : 'opacity-100'}`}
      >
        <Text size="row" weight="medium" color={isSelected ? 'primary-foreground' : 'foreground'}>
          {formatDate(month, 'shortMonth')}
        </Text>
      </TouchTarget>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {slideOut => (
        <>
          <View className="flex-row items-center justify-between">
            <IconButton
              hasOutline
              icon={ChevronLeft}
              label={t('previousYear')}
              isDisabled={year <= getFinancialYear(minMonth)}
              onPress={() => setYear(year - 1)}
            />
            <Text size="large" weight="bold">
              {formatFinancialYear(year)}
            </Text>
            <IconButton
              hasOutline
              icon={ChevronRight}
              label={t('nextYear')}
              isDisabled={year >= getFinancialYear(maxMonth)}
              onPress={() => setYear(year + 1)}
            />
          </View>
          <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-2">
            {listFinancialYearMonths(year).map(month => renderMonth(month, slideOut))}
          </View>
        </>
      )}
    </Sheet>
  );
}
