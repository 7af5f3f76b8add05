import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatReading } from '../../../shared/infrastructure/api/generated';
import { Notice } from '../../../shared/ui/components/Notice';

const MAX_NAMED_FLATS = 3;

export function BlockedFlatsNotice({
  flats,
}: {
  flats: Pick<FlatReading, 'flatLabel' | 'blockReason'>[];
}): ReactElement {
  const { t } = useTranslation('water');
  const sentences = flats
    .slice(0, MAX_NAMED_FLATS)
    .map(({ flatLabel, blockReason }) => blockReason && t(`blocked.${blockReason}`, { flatLabel }));
  const remainingCount = flats.length - sentences.length;
  const remainder =
    remainingCount > 0 ? [t('blocked.remaining', { flatCount: remainingCount })] : [];

  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={t('blocked.title', { count: flats.length })}
      message={[...sentences, ...remainder].join(' ')}
    />
  );
}
