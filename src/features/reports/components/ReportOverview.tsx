import Info from 'lucide-react-native/icons/info';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { ReportSummary } from '../../../shared/infrastructure/api/generated';
import { Notice } from '../../../shared/ui/components/Notice';
import { Section } from '../../../shared/ui/components/Section';
import { ScrollContent } from '../../../shared/ui/layout/ScrollContent';
import type { ReportSelection } from '../domain/reportDownloads';
import { BalanceBanner } from './BalanceBanner';
import { BreakdownCard } from './BreakdownCard';
import { EXPENSE_COLOR, INCOME_COLOR } from './chartColors';
import { CollectionCard } from './CollectionCard';
import { TrendCard } from './TrendCard';

function Breakdowns({ summary }: { summary: ReportSummary }): ReactElement {
  const { t } = useTranslation(['reports', 'finances', 'expenses']);
  const income = summary.incomeByKind.map(({ key, amount }) => ({
    label: t(`incomeKinds.${key}`),
    amount,
  }));
  const expenses = summary.expensesByCategory.map(({ key, amount }) => ({
    label: t(`expenses:categories.${key}`),
    amount,
  }));

  if (income.length === 0 && expenses.length === 0) {
    return <Notice icon={Info} message={t('noActivity')} />;
  }
  return (
    <>
      <BreakdownCard title={t('finances:income')} color={INCOME_COLOR} parts={income} />
      <BreakdownCard title={t('finances:expenses')} color={EXPENSE_COLOR} parts={expenses} />
    </>
  );
}

interface ReportOverviewProps {
  summary: ReportSummary;
  selection: ReportSelection;
}

export function ReportOverview({ summary, selection }: ReportOverviewProps): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDate, formatBlockName } = useFormatters();
  const { asOfDate, collection, correctionCount } = summary;
  const isMonthly = selection.kind === 'monthly';

  const banner = (
    <BalanceBanner label={t('balanceOn', { date: formatDate(asOfDate) })} balances={summary} />
  );
  const collectionCard = <CollectionCard collection={collection} hasMonthProgress={isMonthly} />;

  return (
    <ScrollContent canRefresh>
      {isMonthly && selection.block ? (
        <>
          <Section title={formatBlockName(selection.block.name)}>{collectionCard}</Section>
          <Section title={t('wholeBuilding')}>{banner}</Section>
        </>
      ) : (
        <>
          {banner}
          {collectionCard}
        </>
      )}
      {correctionCount > 0 && (
        <Notice tone="warning" icon={PencilLine} message={t('corrections', { correctionCount })} />
      )}
      <Breakdowns summary={summary} />
      <TrendCard months={summary.months} />
    </ScrollContent>
  );
}
