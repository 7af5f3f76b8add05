import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/domain/money';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { Payment } from '../../../shared/infrastructure/api/generated';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { Text } from '../../../shared/ui/components/Text';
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
    <ListRow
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
      trailing={
        <Text
          size="row"
          weight={deleted ? 'regular' : 'bold'}
          color={deleted ? 'muted-foreground' : 'foreground'}
          className={deleted ? 'line-through' : ''}
        >
          {formatAmount(payment.amount)}
        </Text>
      }
      onPress={
        isOpeningAdvance
          ? undefined
          : () => navigation.navigate('Payment', { paymentId: payment.id })
      }
    />
  );
}
