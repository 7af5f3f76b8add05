import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Month } from '../../../shared/domain/calendar';
import { formatAmount } from '../../../shared/domain/money';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { Icon } from '../../../shared/ui/components/Icon';
import { Text } from '../../../shared/ui/components/Text';
import { useDebouncedValue } from '../../../shared/ui/hooks/useDebouncedValue';
import { usePaymentPreviewQuery } from '../hooks/queries';

interface PaymentEffectProps {
  flatId: string;
  month: Month;
  amount: number;
}

/** The server's preview of what the typed amount clears. Keeps its height while it loads. */
export function PaymentEffect({ flatId, month, amount }: PaymentEffectProps): ReactElement {
  const { t } = useTranslation('payments');
  const { formatMonths } = useFormatters();
  const debouncedAmount = useDebouncedValue(amount);
  const { data: preview } = usePaymentPreviewQuery({ flatId, month, amount: debouncedAmount });
  if (!preview || debouncedAmount !== amount) {
    return <View className="-mt-1.5 min-h-5" />;
  }

  const { clearedMonths, unpaidAmount, advanceAmount } = preview;
  const color = unpaidAmount > 0 ? 'warning' : 'success';
  return (
    <View aria-live="polite" className="-mt-1.5 min-h-5 flex-row items-center gap-1.5">
      <Icon source={unpaidAmount > 0 ? CircleDashed : CircleCheck} size={16} color={color} />
      <Text color={color} className="flex-1">
        {joinDetails(
          clearedMonths.length > 0 && t('effect.clears', { months: formatMonths(clearedMonths) }),
          unpaidAmount > 0 && t('effect.remaining', { amount: formatAmount(unpaidAmount) }),
          advanceAmount > 0 && t('effect.advance', { amount: formatAmount(advanceAmount) }),
        )}
      </Text>
    </View>
  );
}
