import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount, sumAmounts } from '../../../shared/domain/money';
import { Notice } from '../../../shared/ui/components/Notice';
import { TextButton } from '../../../shared/ui/components/TextButton';
import { usePendingFlatClaimsQuery } from '../hooks/queries';

/** Renders nothing unless the flat has a pending claim, which a new payment could duplicate. */
export function PendingClaimNotice({ flatId }: { flatId: string }): ReactElement | null {
  const { t } = useTranslation(['payments', 'claims']);
  const navigation = useNavigation();
  const claims = usePendingFlatClaimsQuery(flatId).data ?? [];
  if (claims.length === 0) {
    return null;
  }

  const amount = formatAmount(sumAmounts(claims, claim => claim.amount));
  return (
    <Notice
      tone="warning"
      icon={BadgeCheck}
      title={t('claims:markedPaid', { amount })}
      message={t('record.pendingClaim')}
      action={
        <TextButton
          color="warning"
          label={t('record.viewClaim')}
          onPress={() => navigation.navigate('Claims')}
        />
      }
    />
  );
}
