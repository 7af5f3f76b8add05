import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportSummary } from '../../../shared/infrastructure/api/generated';
import { AmountBanner, BannerLine } from '../../../shared/ui/components/AmountBanner';

interface BalanceBannerProps {
  label: string;
  openingLabel?: string;
  balances: Pick<
    ReportSummary,
    'openingBalance' | 'incomeAmount' | 'expenseAmount' | 'closingBalance'
  >;
}

export function BalanceBanner({ label, openingLabel, balances }: BalanceBannerProps): ReactElement {
  const { t } = useTranslation('finances');
  const { openingBalance, incomeAmount, expenseAmount, closingBalance } = balances;

  return (
    <AmountBanner label={label} amount={closingBalance}>
      <BannerLine label={openingLabel ?? t('openingBalance')} amount={openingBalance} />
      <BannerLine label={t('income')} amount={incomeAmount} />
      <BannerLine label={t('expenses')} amount={-expenseAmount} />
    </AmountBanner>
  );
}
