import { useTranslation } from 'react-i18next';
import { useSession } from '../../../shared/application/sessionContext';
import type { SplitParticipant } from '../../../shared/infrastructure/api/generated';

interface ParticipantLabels {
  name: string;
  detail: string;
}

export function useParticipantLabels({
  userId,
  name,
  flatLabels,
  hasLeft,
}: SplitParticipant): ParticipantLabels {
  const { t } = useTranslation('splits');
  const isCurrentUser = useSession()?.userId === userId;

  return {
    name: isCurrentUser ? t('you') : (name ?? t('neighbour')),
    detail: hasLeft ? t('hasLeft') : flatLabels.join(', '),
  };
}
