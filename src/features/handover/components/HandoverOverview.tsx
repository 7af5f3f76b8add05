import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { HandoverSummary } from '../../../shared/infrastructure/api/generated';
import { Card, Divider } from '../../../shared/ui/components/Card';
import { AmountRow, DetailRow } from '../../../shared/ui/components/DetailRow';
import { Section } from '../../../shared/ui/components/Section';
import { BalanceBanner } from '../../reports';

const COUNT_FIELDS = [
  'pendingClaimCount',
  'openRequestCount',
  'contractCount',
  'vendorCount',
  'transactionCount',
  'changeCount',
] as const;

export function HandoverOverview({ summary }: { summary: HandoverSummary }): ReactElement {
  const { t } = useTranslation(['handover', 'finances', 'reports']);
  const { formatDate } = useFormatters();

  return (
    <>
      <BalanceBanner
        label={t('finances:corpusBalance')}
        openingLabel={t('reports:balanceOn', { date: formatDate(summary.sinceDate) })}
        balances={summary}
      />
      <Section title={t('review.contents')}>
        <Card>
          <AmountRow label={t('reports:collection.outstanding')} amount={summary.arrearsAmount} />
          <AmountRow label={t('reports:collection.advance')} amount={summary.advanceAmount} />
          <Divider />
          {COUNT_FIELDS.map(field => (
            <DetailRow
              key={field}
              label={t(`review.counts.${field}`)}
              value={String(summary[field])}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}
