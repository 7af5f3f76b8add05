import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { getCalendarDate } from '../../../shared/domain/calendar';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { Handover } from '../../../shared/infrastructure/api/generated';
import { Avatar } from '../../../shared/ui/components/Avatar';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { ShareDocumentIconButton } from '../../reports';
import { buildAuditDownload } from '../domain/buildAuditDownload';

export function HandoverRow({ handover }: { handover: Handover }): ReactElement {
  const { t } = useTranslation('handover');
  const { formatDate } = useFormatters();
  const building = useBuilding();
  const { fromUserName, toUserName, reportFileId, createdAt } = handover;
  const title = toUserName ?? t('unnamedMember');

  return (
    <ListRow
      title={title}
      subtitle={t('tookOver', {
        name: fromUserName ?? t('unnamedMember'),
        date: formatDate(getCalendarDate(createdAt)),
      })}
      leading={<Avatar name={title} />}
      trailing={
        reportFileId ? (
          <ShareDocumentIconButton
            label={t('shareReport')}
            download={buildAuditDownload(building.id, { reportFileId, createdAt })}
          />
        ) : null
      }
    />
  );
}
