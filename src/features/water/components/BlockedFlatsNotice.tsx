import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { FlatReading } from '../../../shared/infrastructure/api/generated';
import { Notice } from '../../../shared/ui/components/Notice';

const MAX_NAMED_FLATS = 6;

interface BlockedFlatsNoticeProps {
  flats: Pick<FlatReading, 'flatLabel' | 'blockReason'>[];
}

export function BlockedFlatsNotice({ flats }: BlockedFlatsNoticeProps): ReactElement {
  const { t } = useTranslation('water');
  const { formatList } = useFormatters();
  const namedFlats = flats.slice(0, MAX_NAMED_FLATS);
  const reasons = new Set(namedFlats.flatMap(flat => flat.blockReason ?? []));

  const sentences: string[] = [...reasons].map(reason => {
    const labels = namedFlats
      .filter(flat => flat.blockReason === reason)
      .map(flat => flat.flatLabel);
    return t(`blocked.${reason}`, { count: labels.length, flatLabels: formatList(labels) });
  });
  if (flats.length > MAX_NAMED_FLATS) {
    sentences.push(t('blocked.remaining', { flatCount: flats.length - MAX_NAMED_FLATS }));
  }

  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={t('blocked.title', { count: flats.length })}
      message={sentences.join(' ')}
    />
  );
}
