import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/domain/money';
import type { AdminHome } from '../../../shared/infrastructure/api/generated';
import { RowGroup } from '../../../shared/ui/components/Card';
import { CountBadge } from '../../../shared/ui/components/CountBadge';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { Section } from '../../../shared/ui/components/Section';
import { EndingContractRow } from '../../contracts';
import { OverdueRow } from './OverdueRow';

export function AttentionSection({ home }: { home: AdminHome }): ReactElement {
  const { t } = useTranslation(['home', 'claims']);
  const navigation = useNavigation();
  const { claimCount, amount } = home.pendingClaims;

  return (
    <Section title={t('attention')}>
      <RowGroup>
        {claimCount > 0 && (
          <ListRow
            hasChevron
            title={t('claimsToConfirm')}
            subtitle={t('claims:markedPaid', { amount: formatAmount(amount) })}
            leading={<IconTile icon={BadgeCheck} tone="accent" />}
            trailing={<CountBadge count={claimCount} />}
            onPress={() => navigation.navigate('Claims')}
          />
        )}
        <OverdueRow {...home.overdue} />
        {home.endingContracts.map(contract => (
          <EndingContractRow key={contract.id} contract={contract} />
        ))}
        {!home.hasUpiId && !home.setup && (
          <ListRow
            title={t('claims:upiId.add')}
            subtitle={t('claims:upiId.addHint')}
            leading={<IconTile icon={AtSign} tone="warning" />}
            onPress={() => navigation.navigate('UpiId')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
