import { useNavigation } from '@react-navigation/native';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Payment } from '../../../shared/infrastructure/api/generated';
import { RowGroup } from '../../../shared/ui/components/Card';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { Section } from '../../../shared/ui/components/Section';
import { TextButton } from '../../../shared/ui/components/TextButton';
import { PaymentRow } from '../../payments';
import { useOpenCollections } from '../hooks/useOpenCollections';

export function LatestPaymentsSection({ payments }: { payments: Payment[] }): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const openCollections = useOpenCollections();
  const hasPayments = payments.length > 0;

  return (
    <Section
      title={t('latestPayments')}
      action={
        hasPayments && (
          <TextButton
            label={t('common:seeAll')}
            onPress={() => navigation.navigate('PaymentHistory')}
          />
        )
      }
    >
      <RowGroup>
        {payments.map(payment => (
          <PaymentRow key={payment.id} payment={payment} titleField="flat" />
        ))}
        {!hasPayments && (
          <ListRow
            title={t('firstPayment')}
            subtitle={t('recordPaymentHint')}
            leading={<IconTile icon={IndianRupee} tone="accent" />}
            onPress={openCollections}
          />
        )}
      </RowGroup>
    </Section>
  );
}
