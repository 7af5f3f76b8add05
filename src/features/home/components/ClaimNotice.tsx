import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAmount } from '../../../shared/domain/money';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { ResidentClaim } from '../../../shared/infrastructure/api/generated';
import { Card } from '../../../shared/ui/components/Card';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { Text } from '../../../shared/ui/components/Text';
import { TextButton } from '../../../shared/ui/components/TextButton';
import { useClaimWithdrawal } from '../hooks/useClaimWithdrawal';

/** A pending or rejected claim, as the residents of its flat see it. */
export function ClaimNotice({ claim }: { claim: ResidentClaim }): ReactElement {
  const { t } = useTranslation('claims');
  const { formatDate } = useFormatters();
  const withdrawal = useClaimWithdrawal(claim);
  const isRejected = claim.state === 'rejected';
  const details = joinDetails(
    formatAmount(claim.amount),
    formatDate(claim.paidOn, 'dayMonth'),
    claim.ref && t('reference', { reference: claim.ref }),
    !claim.canWithdraw && claim.userName,
  );

  return (
    <Card>
      <View className="flex-row gap-3">
        <IconTile
          icon={isRejected ? CircleX : Hourglass}
          tone={isRejected ? 'destructive' : 'warning'}
        />
        <View className="flex-1">
          <Text size="row" weight="medium">
            {t(isRejected ? 'notice.rejected' : 'notice.pending')}
          </Text>
          <Text size="detail" color="muted-foreground">
            {details}
          </Text>
          {isRejected && (
            <Text color="destructive" className="pt-1">
              {claim.rejectionReason ?? t('notice.noReason')}
            </Text>
          )}
          {claim.canWithdraw && (
            <View className="-mb-3 items-start">
              <TextButton
                label={t('withdraw.action')}
                isDisabled={withdrawal.isPending}
                onPress={withdrawal.requestWithdrawal}
              />
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}
