import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../shared/ui/components/Card';
import { Section } from '../../../shared/ui/components/Section';
import { TextButton } from '../../../shared/ui/components/TextButton';
import { usePaymentHistoryQuery } from '../hooks/queries';
import { PaymentRow } from './PaymentRow';

interface RecentFlatPaymentsProps {
  title: string;
  flat: { id: string; label: string };
  maxCount: number;
}

/** Renders nothing until the flat has a payment. */
export function RecentFlatPayments({
  title,
  flat,
  maxCount,
}: RecentFlatPaymentsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const payments = usePaymentHistoryQuery(flat.id).data ?? [];
  if (payments.length === 0) {
    return null;
  }

  return (
    <Section
      title={title}
      action={
        <TextButton
          label={t('seeAll')}
          onPress={() => navigation.navigate('PaymentHistory', { flat })}
        />
      }
    >
      <RowGroup>
        {payments.slice(0, maxCount).map(payment => (
          <PaymentRow key={payment.id} payment={payment} titleField="month" />
        ))}
      </RowGroup>
    </Section>
  );
}
