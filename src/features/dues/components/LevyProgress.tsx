import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Levy } from '../../../shared/infrastructure/api/generated';
import { ProgressBar } from '../../../shared/ui/components/ProgressBar';
import { Text } from '../../../shared/ui/components/Text';

export function LevyProgress({ levy }: { levy: Levy }): ReactElement {
  const { t } = useTranslation('dues');
  const { raisedAmount, collectedAmount, paidFlatCount, flatCount } = levy;

  return (
    <View className="gap-1.5">
      <ProgressBar
        label={t('levies.collected')}
        fraction={raisedAmount > 0 ? collectedAmount / raisedAmount : 1}
      />
      <Text size="detail" color="muted-foreground">
        {t('levies.flatsPaid', { paidFlatCount, count: flatCount })}
      </Text>
    </View>
  );
}
