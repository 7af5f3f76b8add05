import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResidentFlat } from '../../../shared/infrastructure/api/generated';
import { RowGroup } from '../../../shared/ui/components/Card';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { Section } from '../../../shared/ui/components/Section';
import { TextButton } from '../../../shared/ui/components/TextButton';
import { PaymentRow } from '../../payments';

interface FlatPaymentsSectionProps {
  title: string;
  flat: ResidentFlat;
}

export function FlatPaymentsSection({ title, flat }: FlatPaymentsSectionProps): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const { flatId, flatLabel, recentPayments } = flat;
  const hasPayments = recentPayments.length > 0;
  const openHistory = (): void =>
    navigation.navigate('PaymentHistory', { flat: { id: flatId, label: flatLabel } });

  return (
    <Section
      title={title}
      action={hasPayments && <TextButton label={t('common:seeAll')} onPress={openHistory} />}
    >
      <RowGroup>
        {recentPayments.map(payment => (
          <PaymentRow key={payment.id} payment={payment} titleField="month" />
        ))}
        <ListRow
          title={t('statement')}
          subtitle={t(hasPayments ? 'statementHint' : 'noPayments')}
          leading={<IconTile icon={FileText} tone="accent" />}
          onPress={() => navigation.navigate('FlatStatement', { flatId })}
        />
      </RowGroup>
    </Section>
  );
}
