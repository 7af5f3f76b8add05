import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getYear } from '../../../shared/domain/calendar';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { Claim } from '../../../shared/infrastructure/api/generated';
import { Text } from '../../../shared/ui/components/Text';
import { WrappingRow } from '../../../shared/ui/components/WrappingRow';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { RowAmount } from '../../payments';

interface ClaimSummaryProps {
  claim: Claim;
  /** Rendered below the amount. */
  status?: ReactNode;
  children?: ReactNode;
}

/** The content of a row in any list of claims. */
export function ClaimSummary({ claim, status, children }: ClaimSummaryProps): ReactElement {
  const { t } = useTranslation('claims');
  const { formatDate } = useFormatters();
  const isThisYear = getYear(claim.paidOn) === getYear(useToday());
  const date = formatDate(claim.paidOn, isThisYear ? 'dayMonth' : 'dayMonthYear');

  return (
    <View className="gap-0.5 py-3">
      <WrappingRow trailing={<RowAmount amount={claim.amount}>{status}</RowAmount>}>
        <Text size="row" weight="bold" numberOfLines={1}>
          {claim.flatLabel}
        </Text>
        <Text numberOfLines={1}>{claim.userName}</Text>
      </WrappingRow>
      <Text size="detail" color="muted-foreground">
        {joinDetails(
          t('paidOn', { date }),
          claim.ref ? t('reference', { reference: claim.ref }) : t('noReference'),
        )}
      </Text>
      {children}
    </View>
  );
}
