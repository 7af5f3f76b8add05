import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount, sumAmounts } from '../../../shared/domain/money';
import type { PendingClaim } from '../../../shared/infrastructure/api/generated';
import { SectionHeader } from '../../../shared/ui/components/Section';
import { SelectAllButton } from '../../../shared/ui/components/SelectAllButton';
import { Text } from '../../../shared/ui/components/Text';
import type { Selection } from '../../../shared/ui/hooks/useSelection';
import { CardList } from '../../../shared/ui/layout/CardList';
import { EmptyState } from '../../../shared/ui/states/EmptyState';
import { PendingClaimRow } from './PendingClaimRow';

interface PendingClaimListProps {
  claims: PendingClaim[];
  selection: Selection;
}

function SelectAllHeader({ claims, selection }: PendingClaimListProps): ReactElement {
  const { t } = useTranslation('claims');

  return (
    <SectionHeader
      title={t('markedPaid', { amount: formatAmount(sumAmounts(claims, claim => claim.amount)) })}
      action={<SelectAllButton ids={claims.map(claim => claim.id)} selection={selection} />}
    />
  );
}

export function PendingClaimList({ claims, selection }: PendingClaimListProps): ReactElement {
  const { t } = useTranslation('claims');
  const hasClaims = claims.length > 0;

  return (
    <CardList
      canRefresh
      items={claims}
      getKey={claim => claim.id}
      renderRow={claim => (
        <PendingClaimRow
          claim={claim}
          isSelected={selection.selectedIds.has(claim.id)}
          onToggle={selection.toggleId}
        />
      )}
      header={hasClaims ? <SelectAllHeader claims={claims} selection={selection} /> : null}
      footer={
        hasClaims ? (
          <Text color="muted-foreground" className="pt-3">
            {t('hint')}
          </Text>
        ) : null
      }
      emptyState={
        <EmptyState icon={BadgeCheck} title={t('emptyTitle')} message={t('emptyMessage')} />
      }
    />
  );
}
