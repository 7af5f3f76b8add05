import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAmount } from '../../../shared/domain/money';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { Icon } from '../../../shared/ui/components/Icon';
import { Text } from '../../../shared/ui/components/Text';
import { useDebouncedValue } from '../../../shared/ui/hooks/useDebouncedValue';
import { usePaymentPreviewQuery, type PreviewedPayment } from '../hooks/queries';

/** The server's preview of what the typed amount clears. Keeps its height while it loads. */
export function PaymentEffect({ amount, ...payment }: PreviewedPayment): ReactElement {
  const { t } = useTranslation('payments');
  const { formatMonths } = useFormatters();
  const debouncedAmount = useDebouncedValue(amount);
  const { data: preview } = usePaymentPreviewQuery({ ...payment, amount: debouncedAmount });
  if (!preview || debouncedAmount !== amount) {
    return <View className="-mt-1.5 min-h-5" />;
  }

  const { clearedMonths, unpaidAmount, advanceAmount, waivedLateFee } = preview;
  const color = unpaidAmount > 0 ? 'warning' : 'success';
  return (
    <View aria-live="polite" className="-mt-1.5 min-h-5 flex-row items-center gap-1.5">
      <Icon source={unpaidAmount > 0 ? CircleDashed : CircleCheck} size={16} color={color} />
      <Text color={color} className="flex-1">
        {joinDetails(
          clearedMonths.length > 0 && t('effect.clears', { months: formatMonths(clearedMonths) }),
          waivedLateFee > 0 && t('effect.feeWaived', { amount: formatAmount(waivedLateFee) }),
          unpaidAmount > 0 && t('effect.remaining', { amount: formatAmount(unpaidAmount) }),
          advanceAmount > 0 && t('effect.advance', { amount: formatAmount(advanceAmount) }),
        )}
      </Text>
    </View>
  );
}
