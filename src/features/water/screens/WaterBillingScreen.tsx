import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Month } from '../../../shared/domain/calendar';
import type { WaterMonth } from '../../../shared/infrastructure/api/generated';
import { Button } from '../../../shared/ui/components/Button';
import { MonthSelector } from '../../../shared/ui/components/MonthSelector';
import { useLeaveGuard } from '../../../shared/ui/forms/useLeaveGuard';
import { useIsOnline } from '../../../shared/ui/hooks/useIsOnline';
import { Screen } from '../../../shared/ui/layout/Screen';
import { ScreenHeader } from '../../../shared/ui/layout/ScreenHeader';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import { useConfirmation } from '../../../shared/ui/overlays/ConfirmationProvider';
import { useDiscardQuestion } from '../../../shared/ui/overlays/useDiscardQuestion';
import { QueryBoundary } from '../../../shared/ui/states/QueryBoundary';
import type { QueryState } from '../../../shared/ui/states/QueryState';
import { useLastUpdatedText } from '../../../shared/ui/states/useLastUpdatedText';
import { NoFlatsState } from '../../flats';
import { BillDetail } from '../components/BillDetail';
import { ReadingList } from '../components/ReadingList';
import { WaterToolbar } from '../components/WaterToolbar';
import { useWaterMonthQuery } from '../hooks/queries';
import { useWaterBillingForm } from '../hooks/useWaterBillingForm';

interface MonthHeaderProps {
  query: QueryState<WaterMonth>;
  month: Month | undefined;
  /** Set while a typed cost would be lost by changing the month. */
  isDirty?: boolean;
}

function MonthHeader({ query, month, isDirty }: MonthHeaderProps): ReactElement {
  const { t } = useTranslation('water');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const lastUpdated = useLastUpdatedText(query);
  const requestConfirmation = useConfirmation();
  const discardQuestion = useDiscardQuestion();

  function changeMonth(selectedMonth: Month): void {
    const openMonth = (): void =>
      navigation.dispatch(CommonActions.setParams({ month: selectedMonth }));

    if (isDirty && selectedMonth !== month) {
      requestConfirmation({ ...discardQuestion, onConfirm: openMonth });
    } else {
      openMonth();
    }
  }

  return (
    <ScreenHeader
      title={t('title')}
      subtitle={isOnline ? null : lastUpdated}
      action={month !== undefined && <MonthSelector value={month} onChange={changeMonth} />}
    />
  );
}

function UnpostedMonth({
  query,
  waterMonth,
}: {
  query: QueryState<WaterMonth>;
  waterMonth: WaterMonth;
}): ReactElement {
  const { t } = useTranslation('water');
  const form = useWaterBillingForm(waterMonth);
  useLeaveGuard({ isDirty: form.isDirty });

  return (
    <Screen
      header={<MonthHeader query={query} month={waterMonth.month} isDirty={form.isDirty} />}
      footer={
        <Button
          label={t('preview.title')}
          isDisabled={!form.canPreview}
          onPress={form.openPreview}
        />
      }
    >
      <QueryBoundary query={query} offlineMessage={t('offline')}>
        {() => <ReadingList waterMonth={waterMonth} form={form} />}
      </QueryBoundary>
    </Screen>
  );
}

export function WaterBillingScreen({
  route,
}: StaticScreenProps<{ month: Month } | undefined>): ReactElement {
  const query = useWaterMonthQuery(route.params?.month);
  const waterMonth = query.data;

  if (waterMonth && !waterMonth.bill && waterMonth.flats.length > 0) {
    return <UnpostedMonth key={waterMonth.month} query={query} waterMonth={waterMonth} />;
  }

  return (
    <Screen header={<MonthHeader query={query} month={route.params?.month ?? waterMonth?.month} />}>
      {waterMonth?.bill ? (
        <BillDetail
          key={waterMonth.bill.id}
          billId={waterMonth.bill.id}
          toolbar={<WaterToolbar />}
        />
      ) : (
        <QueryBoundary query={query} skeleton={{ hasSummary: true, rowCount: 5 }}>
          {() => (
            <ScrollContent canRefresh>
              <NoFlatsState />
            </ScrollContent>
          )}
        </QueryBoundary>
      )}
    </Screen>
  );
}
