import type { ReactElement } from 'react';
import { formatAmount } from '../../../shared/domain/money';
import { joinDetails } from '../../../shared/domain/text';
import type { WaterShare } from '../../../shared/infrastructure/api/generated';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { useUnitFormatters } from '../hooks/useUnitFormatters';
import { RowValue } from './RowValue';

interface ShareRowProps {
  share: WaterShare;
  isPossibleLeak?: boolean;
}

export function ShareRow({ share, isPossibleLeak }: ShareRowProps): ReactElement {
  const { formatConsumption, formatReadings } = useUnitFormatters();

  return (
    <ListRow
      title={share.flatLabel}
      subtitle={joinDetails(
        share.consumption !== null && formatConsumption(share.consumption),
        formatReadings(share),
      )}
      trailing={
        <RowValue text={formatAmount(share.amount)} weight="bold" isPossibleLeak={isPossibleLeak} />
      }
    />
  );
}
