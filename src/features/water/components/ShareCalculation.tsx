import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAmount } from '../../../shared/domain/money';
import { formatUnits } from '../../../shared/domain/units';
import type { FlatWaterShare } from '../../../shared/infrastructure/api/generated';
import { DetailRow } from '../../../shared/ui/components/DetailRow';
import { Text } from '../../../shared/ui/components/Text';
import { useUnitFormatters } from '../hooks/useUnitFormatters';

function formatFormula({ bill, consumption, amount }: FlatWaterShare): string {
  const operation =
    consumption !== null && bill.totalConsumption
      ? `× ${formatUnits(consumption)} ÷ ${formatUnits(bill.totalConsumption)}`
      : `÷ ${bill.flatCount}`;
  return `${formatAmount(bill.totalCost)} ${operation} = ${formatAmount(amount)}`;
}

export function ShareCalculation({ share }: { share: FlatWaterShare }): ReactElement {
  const { t } = useTranslation('water');
  const { formatConsumption, formatReadings } = useUnitFormatters();
  const { totalCost, totalConsumption, flatCount } = share.bill;
  const readings = formatReadings(share);

  return (
    <>
      {readings !== null && <DetailRow label={t('mine.meter')} value={readings} />}
      {share.consumption !== null && (
        <DetailRow label={t('mine.ownUse')} value={formatConsumption(share.consumption)} />
      )}
      {totalConsumption !== null && (
        <DetailRow label={t('bill.totalUse')} value={formatConsumption(totalConsumption)} />
      )}
      {!totalConsumption && (
        <DetailRow
          label={t('bill.sharedBy')}
          value={t('bill.equally', { flats: t('bill.flatCount', { count: flatCount }) })}
        />
      )}
      <DetailRow label={t('cost.label')} value={formatAmount(totalCost)} />
      <View className="rounded-xl bg-muted px-3 py-2.5">
        <Text weight="medium" className="text-center">
          {formatFormula(share)}
        </Text>
      </View>
    </>
  );
}
