import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Month } from '../../../shared/domain/calendar';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { MeterIllustration } from '../../../shared/ui/illustrations/MeterIllustration';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { CaretakerHeader } from '../components/CaretakerHeader';
import { PictureMessage } from '../components/PictureMessage';
import { ReadingForm } from '../components/ReadingForm';
import { findNextUnreadFlat, formatMeterProgress } from '../domain/meter';
import { useCaretakerView } from '../hooks/useCaretakerView';

export function ReadingScreen({
  route,
}: StaticScreenProps<{ flatId: string; month: Month }>): ReactElement {
  const { t } = useTranslation('caretaker');
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { flatId, month } = route.params;
  const { flats } = useCaretakerView();
  const flat = flats.find(({ id }) => id === flatId);

  function openNextFlat(): void {
    const nextFlat = findNextUnreadFlat(flats, month, flatId);
    navigation.dispatch(
      nextFlat ? CommonActions.setParams({ flatId: nextFlat.id }) : CommonActions.goBack(),
    );
  }

  return (
    <Screen
      header={
        <CaretakerHeader
          title={formatDate(month, 'month')}
          count={formatMeterProgress(flats, month)}
        />
      }
    >
      <ScrollContent>
        {flat ? (
          <ReadingForm key={flatId} flat={flat} month={month} onSaved={openNextFlat} />
        ) : (
          <PictureMessage
            illustration={MeterIllustration}
            title={t('meter.closedTitle')}
            message={t('errors.caretaker_flat_missing')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
