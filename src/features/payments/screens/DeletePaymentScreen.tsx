import type { StaticScreenProps } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAmount } from '../../../shared/domain/money';
import type { PaymentDetail } from '../../../shared/infrastructure/api/generated';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';
import { Notice } from '../../../shared/ui/components/Notice';
import { PillButton } from '../../../shared/ui/components/PillButton';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { TextField } from '../../../shared/ui/forms/TextField';
import { PaymentSummaryCard } from '../components/PaymentSummaryCard';
import { useDeletePaymentForm } from '../hooks/useDeletePaymentForm';

const COMMON_REASONS = ['bounced', 'duplicate', 'wrongFlat'] as const;

export function DeletePaymentScreen({
  route,
}: StaticScreenProps<{ payment: PaymentDetail }>): ReactElement {
  const { t } = useTranslation('payments');
  const form = useDeletePaymentForm(route.params.payment);
  const { payment } = form;
  const reasons = COMMON_REASONS.map(reason => t(`delete.reasons.${reason}`));

  return (
    <FormScreen
      title={t('delete.title')}
      form={form}
      submitLabel={t('delete.title')}
      submitVariant="destructive"
    >
      <PaymentSummaryCard payment={payment} />
      <Notice
        tone="warning"
        icon={TriangleAlert}
        message={t('delete.consequence', { ...payment, amount: formatAmount(payment.amount) })}
      />
      <TextField
        control={form.control}
        name="reason"
        label={t('delete.reason')}
        maxLength={LIMITS.maxNoteLength}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {reasons.map(reason => (
          <PillButton key={reason} label={reason} onPress={() => form.setReason(reason)} />
        ))}
      </View>
    </FormScreen>
  );
}
