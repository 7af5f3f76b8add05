import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../application/buildingContext';
import type { Month } from '../../domain/calendar';
import { useFormatters } from '../../i18n/useFormatters';
import { useDisclosure } from '../hooks/useDisclosure';
import { useCurrentMonth } from '../hooks/useToday';
import { MonthSheet } from '../overlays/MonthSheet';
import { MAX_HEADER_FONT_SCALE } from '../theme/tokens';
import { PillButton } from './PillButton';

interface MonthSelectorProps {
  value: Month;
  onChange: (month: Month) => void;
}

/** A header control for the months from the building's start month to the current one. */
export function MonthSelector({ value, onChange }: MonthSelectorProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { startMonth } = useBuilding();
  const currentMonth = useCurrentMonth();
  const sheet = useDisclosure();
  const label = formatDate(value, 'shortMonthYear');

  return (
    <>
      <PillButton
        label={label}
        accessibilityLabel={`${t('month')}: ${label}`}
        icon={Calendar}
        trailingIcon={ChevronDown}
        maxFontScale={MAX_HEADER_FONT_SCALE}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <MonthSheet
          title={t('month')}
          value={value}
          minMonth={startMonth}
          maxMonth={currentMonth}
          onChange={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
