import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../shared/domain/phone';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { FlatDetail } from '../../../shared/infrastructure/api/generated';
import { DetailRow } from '../../../shared/ui/components/DetailRow';
import { StatusChip } from '../../../shared/ui/components/StatusChip';
import { SummaryCard } from '../../../shared/ui/components/SummaryCard';

export function FlatSummaryCard({ flat }: { flat: FlatDetail }): ReactElement {
  const { t } = useTranslation('flats');
  const { formatDate } = useFormatters();
  const joinedChip = flat.hasOwnerJoined && (
    <StatusChip tone="success" icon={Check} label={t('joined')} />
  );

  return (
    <SummaryCard
      icon={DoorClosed}
      tone="accent"
      title={flat.label}
      subtitle={flat.ownerName ?? t('noOwner')}
      status={
        flat.archived ? (
          <StatusChip tone="neutral" icon={Archive} label={t('archived')} />
        ) : (
          joinedChip
        )
      }
    >
      {flat.ownerPhone ? (
        <DetailRow label={t('ownerPhone')} value={formatPhone(flat.ownerPhone)} />
      ) : null}
      <DetailRow label={t('billedFrom')} value={formatDate(flat.startMonth, 'monthYear')} />
    </SummaryCard>
  );
}
