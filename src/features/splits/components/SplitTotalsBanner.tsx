import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAmount } from '../../../shared/domain/money';
import type { SplitTotals } from '../../../shared/infrastructure/api/generated';
import { Overline } from '../../../shared/ui/components/Overline';
import { Text } from '../../../shared/ui/components/Text';

function BannerTotal({ label, amount }: { label: string; amount: number }): ReactElement {
  return (
    <View accessible className="grow">
      <Overline color="banner-foreground">{label}</Overline>
      <Text size="title" weight="bold" color="banner-foreground" maxFontSizeMultiplier={1.2}>
        {formatAmount(amount)}
      </Text>
    </View>
  );
}

export function SplitTotalsBanner({ totals }: { totals: SplitTotals }): ReactElement {
  const { t } = useTranslation('splits');

  return (
    <View className="mb-3 flex-row flex-wrap gap-x-4 gap-y-2 rounded-2xl bg-banner px-5 py-4">
      <BannerTotal label={t('payable')} amount={totals.payableAmount} />
      <BannerTotal label={t('receivable')} amount={totals.receivableAmount} />
    </View>
  );
}
