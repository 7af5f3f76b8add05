import { useNavigation } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { FlatRate } from '../../../shared/infrastructure/api/generated';
import { Button } from '../../../shared/ui/components/Button';
import { StatusChip } from '../../../shared/ui/components/StatusChip';
import { Text } from '../../../shared/ui/components/Text';
import { useAndroidBack } from '../../../shared/ui/hooks/useAndroidBack';
import { useSelection } from '../../../shared/ui/hooks/useSelection';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import { RowAmount } from '../../payments';
import { useScheduledRateText } from '../../settings';
import { FlatChecklist } from '../components/FlatChecklist';
import { useFlatRatesQuery } from '../hooks/queries';

const RATE_TEXT_WIDTH = 96;

function FlatRateAmount({ flat }: { flat: FlatRate }): ReactElement {
  const { t } = useTranslation('dues');
  const { fontScale } = useWindowDimensions();
  const getRateText = useScheduledRateText();
  const { currentAmount, ownAmount, scheduledRates } = flat;

  if (scheduledRates.length > 0) {
    return (
      <RowAmount amount={currentAmount}>
        <Text
          size="caption"
          color="accent-foreground"
          className="text-right"
          style={{ maxWidth: RATE_TEXT_WIDTH * fontScale }}
        >
          {scheduledRates.map(getRateText).join('\n')}
        </Text>
      </RowAmount>
    );
  }
  return (
    <RowAmount amount={currentAmount}>
      {ownAmount !== null && <StatusChip tone="accent" icon={Tag} label={t('rates.own')} />}
    </RowAmount>
  );
}

export function FlatRatesScreen(): ReactElement {
  const { t } = useTranslation('dues');
  const navigation = useNavigation();
  const query = useFlatRatesQuery();
  const selection = useSelection(query.data?.map(flat => flat.flatId) ?? []);
  const selectedFlats = query.data?.filter(flat => selection.selectedIds.has(flat.flatId)) ?? [];
  useAndroidBack(selection.clearSelection, selectedFlats.length > 0);

  function openRateForm(): void {
    navigation.navigate('SetFlatRates', { flats: selectedFlats });
    selection.clearSelection();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('rates.title')} subtitle={t('rates.hint')} />}
      footer={
        selectedFlats.length > 0 && (
          <Button
            label={t('rates.action', { count: selectedFlats.length })}
            onPress={openRateForm}
          />
        )
      }
    >
      <QueryBoundary query={query} skeleton={{ rowCount: 8 }}>
        {flats => (
          <FlatChecklist
            flats={flats}
            selection={selection}
            renderTrailing={flat => <FlatRateAmount flat={flat} />}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
