import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentDetail } from '../../../shared/infrastructure/api/generated';
import { Card } from '../../../shared/ui/components/Card';
import { AmountRow } from '../../../shared/ui/components/DetailRow';
import { Section } from '../../../shared/ui/components/Section';
import { useDueLabel } from '../hooks/useDueLabel';

export function CoveredDuesSection({ payment }: { payment: PaymentDetail }): ReactElement {
  const { t } = useTranslation('payments');
  const getDueLabel = useDueLabel();

  return (
    <Section title={t('covers')}>
      <Card>
        {payment.coveredDues.map(due => (
          <AmountRow key={due.dueId} label={getDueLabel(due)} amount={due.amount} />
        ))}
        {payment.advanceAmount > 0 && (
          <AmountRow label={t('advance')} amount={payment.advanceAmount} />
        )}
      </Card>
    </Section>
  );
}
