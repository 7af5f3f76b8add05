import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { PillButton } from '../../../shared/ui/components/PillButton';
import type { ReadingParams } from '../hooks/useReadingForm';
import { useUnitFormatters } from '../hooks/useUnitFormatters';
import { RowValue } from './RowValue';

export function ReadingRow({ month, flat }: ReadingParams): ReactElement {
  const { t } = useTranslation('water');
  const navigation = useNavigation();
  const { formatConsumption, formatReadings } = useUnitFormatters();
  const { flatLabel, consumption } = flat;
  const subtitle = joinDetails(
    formatReadings(flat) ?? t('readings.none'),
    flat.archived && t('readings.archived'),
  );

  function openReading(): void {
    navigation.navigate('EditReading', { month, flat });
  }

  if (consumption === null) {
    const isDecreased = flat.blockReason === 'reading_decreased';
    const label = isDecreased ? t('readings.fix') : t('readings.add');
    return (
      <ListRow
        title={flatLabel}
        subtitle={subtitle}
        trailing={
          <PillButton
            label={label}
            accessibilityLabel={`${label}: ${flatLabel}`}
            icon={isDecreased ? Pencil : Plus}
            onPress={openReading}
          />
        }
      />
    );
  }

  return (
    <ListRow
      title={flatLabel}
      subtitle={subtitle}
      trailing={
        <RowValue
          text={formatConsumption(consumption)}
          weight="medium"
          isPossibleLeak={flat.isPossibleLeak}
        />
      }
      onPress={openReading}
    />
  );
}
