import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Month } from '../../../shared/domain/calendar';
import { formatAmount } from '../../../shared/domain/money';
import { joinDetails } from '../../../shared/domain/text';
import type { FlatBalance } from '../../../shared/infrastructure/api/generated';
import { IconButton } from '../../../shared/ui/components/IconButton';
import { FormLoader } from '../../../shared/ui/forms/FormLoader';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { NothingDueNotice } from '../components/NothingDueNotice';
import { PaymentEffect } from '../components/PaymentEffect';
import { PaymentFields } from '../components/PaymentFields';
import { PendingClaimNotice } from '../components/PendingClaimNotice';
import { RecentFlatPayments } from '../components/RecentFlatPayments';
import { SettledFlatView } from '../components/SettledFlatView';
import { UnpaidDuesCard } from '../components/UnpaidDuesCard';
import { useFlatBalanceQuery } from '../hooks/queries';
import { useRecordPaymentForm } from '../hooks/useRecordPaymentForm';

function StatementButton({ flatId }: { flatId: string }): ReactElement {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();

  return (
    <IconButton
      hasOutline
      icon={ScrollText}
      label={t('statement')}
      onPress={() => navigation.navigate('FlatStatement', { flatId })}
    />
  );
}

function RecordPaymentForm({
  balance,
  month,
}: {
  balance: FlatBalance;
  month: Month;
}): ReactElement {
  const { t } = useTranslation('payments');
  const form = useRecordPaymentForm(balance, month);
  const [isRecordingAdvance, setIsRecordingAdvance] = useState(false);
  const hasUnpaidDues = balance.unpaidAmount > 0;
  const { amount } = form.typedPayment;

  if (!hasUnpaidDues && !isRecordingAdvance && !form.isDirty && !form.isSubmitted) {
    return (
      <SettledFlatView balance={balance} onRecordAdvance={() => setIsRecordingAdvance(true)} />
    );
  }

  return (
    <FormScreen
      title={t('record.title')}
      subtitle={joinDetails(balance.flatLabel, balance.ownerName)}
      action={<StatementButton flatId={balance.flatId} />}
      form={form}
      submitLabel={
        amount > 0 ? t('record.action', { amount: formatAmount(amount) }) : t('record.title')
      }
      offlineMessage={t('offline')}
    >
      <PendingClaimNotice flatId={balance.flatId} />
      {hasUnpaidDues ? (
        <UnpaidDuesCard balance={balance} month={month} lateFee={form.lateFee} />
      ) : (
        <NothingDueNotice advanceAmount={balance.advanceAmount} />
      )}
      <PaymentFields control={form.control}>
        <PaymentEffect {...form.typedPayment} />
      </PaymentFields>
      <RecentFlatPayments
        title={t('record.latestPayment')}
        flat={{ id: balance.flatId, label: balance.flatLabel }}
        maxCount={1}
      />
    </FormScreen>
  );
}

export function RecordPaymentScreen({
  route,
}: StaticScreenProps<{ flatId: string; month: Month }>): ReactElement {
  const { t } = useTranslation('payments');
  const { flatId, month } = route.params;

  return (
    <FormLoader
      title={t('record.title')}
      query={useFlatBalanceQuery(flatId)}
      offlineMessage={t('offline')}
    >
      {balance => <RecordPaymentForm balance={balance} month={month} />}
    </FormLoader>
  );
}
