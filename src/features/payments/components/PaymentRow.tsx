import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { Payment } from '../../../shared/infrastructure/api/generated';
import { AmountListRow } from '../../../shared/ui/components/AmountListRow';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { PAYMENT_METHOD_ICONS } from './paymentMethodIcons';

interface PaymentRowProps {
  payment: Payment;
  /** `flat` in a list of several flats, `month` in one flat's list. */
  titleField: 'flat' | 'month';
}

export function PaymentRow({ payment, titleField }: PaymentRowProps): ReactElement {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const { formatDate, formatMonths } = useFormatters();
  const { deleted, method, receiptNumber, coveredMonths } = payment;
  const isOpeningAdvance = method === null;
  const [firstMonth] = coveredMonths;

  function formatCoverage(): string {
    if (!firstMonth) {
      return deleted ? formatDate(payment.month, 'monthYear') : t('advance');
    }
    return coveredMonths.length > 1
      ? formatMonths(coveredMonths)
      : formatDate(firstMonth, 'monthYear');
  }

  return (
    <AmountListRow
      title={titleField === 'flat' ? payment.flatLabel : formatCoverage()}
      subtitle={
        isOpeningAdvance
          ? t('openingAdvance')
          : joinDetails(
              deleted ? t('void') : t(`methods.${method}`),
              formatDate(payment.paidOn, 'dayMonth'),
              t('receipt', { receiptNumber }),
            )
      }
      leading={
        deleted ? (
          <IconTile icon={Ban} />
        ) : (
          <IconTile
            icon={isOpeningAdvance ? BookOpen : PAYMENT_METHOD_ICONS[method]}
            tone="success"
          />
        )
      }
      amount={payment.amount}
      isVoid={deleted}
      onPress={
        isOpeningAdvance
          ? undefined
          : () => navigation.navigate('Payment', { paymentId: payment.id })
      }
    />
  );
}
