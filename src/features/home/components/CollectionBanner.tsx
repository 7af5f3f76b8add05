import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatAmount } from '../../../shared/domain/money';
import type { CollectionSummary } from '../../../shared/infrastructure/api/generated';
import { AmountBanner } from '../../../shared/ui/components/AmountBanner';
import { Text } from '../../../shared/ui/components/Text';
import { useOpenCollections } from '../hooks/useOpenCollections';

export function CollectionBanner({
  collectedAmount,
  pendingAmount,
  flatCount,
  paidFlatCount,
}: CollectionSummary): ReactElement {
  const { t } = useTranslation('home');
  const openCollections = useOpenCollections();
  const percentage =
    pendingAmount === 0 ? 100 : (100 * collectedAmount) / (collectedAmount + pendingAmount);

  return (
    <Pressable role="button" onPress={openCollections} className="active:opacity-90">
      <AmountBanner label={t('collected')} amount={collectedAmount}>
        <View className="h-2 overflow-hidden rounded-full bg-banner-track">
          <View
            className="h-2 rounded-full bg-banner-foreground"
            style={{ width: `${percentage}%` }}
          />
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text color="banner-foreground">
            {t('flatsPaid', { paidFlatCount, count: flatCount })}
          </Text>
          <Text weight="bold" color="banner-foreground">
            {pendingAmount > 0
              ? t('pendingAmount', { amount: formatAmount(pendingAmount) })
              : t('nothingPending')}
          </Text>
        </View>
      </AmountBanner>
    </Pressable>
  );
}
