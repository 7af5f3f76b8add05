import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RequestState } from '../../../shared/infrastructure/api/generated';
import { StatusChip } from '../../../shared/ui/components/StatusChip';
import { STATE_STYLES } from './stateStyles';

export function RequestStateChip({ state }: { state: RequestState }): ReactElement {
  const { t } = useTranslation('requests');
  return <StatusChip {...STATE_STYLES[state]} label={t(`states.${state}`)} />;
}
