import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Claim } from '../../../shared/infrastructure/api/generated';
import { StatusChip } from '../../../shared/ui/components/StatusChip';
import { Text } from '../../../shared/ui/components/Text';
import { PagedCardList } from '../../../shared/ui/layout/PagedCardList';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { useResolvedClaimsQuery } from '../hooks/queries';
import { ClaimSummary } from './ClaimSummary';

const STATE_STYLES = {
  pending: { tone: 'warning', icon: Clock },
  confirmed: { tone: 'success', icon: Check },
  rejected: { tone: 'destructive', icon: X },
  withdrawn: { tone: 'neutral', icon: Undo2 },
} as const;

function ResolvedClaimRow({ claim }: { claim: Claim }): ReactElement {
  const { t } = useTranslation('claims');
  const navigation = useNavigation();
  const { state, paymentId, rejectionReason } = claim;

  const summary = (
    <ClaimSummary
      claim={claim}
      status={<StatusChip {...STATE_STYLES[state]} label={t(`states.${state}`)} />}
    >
      {rejectionReason !== null && (
        <Text size="detail" color="destructive">
          {rejectionReason}
        </Text>
      )}
    </ClaimSummary>
  );

  if (!paymentId) {
    return (
      <View accessible className="px-4">
        {summary}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Payment', { paymentId })}
      className="px-4 active:bg-muted"
    >
      {summary}
    </Pressable>
  );
}

export function ResolvedClaimList(): ReactElement {
  const { t } = useTranslation('claims');
  const query = useResolvedClaimsQuery();

  return (
    <PagedCardList
      query={query}
      getKey={claim => claim.id}
      renderRow={claim => <ResolvedClaimRow claim={claim} />}
      emptyState={
        <EmptyState icon={Clock} title={t('pastEmptyTitle')} message={t('pastEmptyMessage')} />
      }
    />
  );
}
