import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Announcement } from '../../../shared/infrastructure/api/generated';
import { Button } from '../../../shared/ui/components/Button';
import { useAnnouncementActions } from '../hooks/useAnnouncementActions';

export function AnnouncementActions({
  announcement,
}: {
  announcement: Announcement;
}): ReactElement {
  const { t } = useTranslation('announcements');
  const { isPinning, isDeleting, togglePin, confirmDeletion } =
    useAnnouncementActions(announcement);

  return (
    <>
      <Button
        variant="secondary"
        icon={announcement.pinned ? PinOff : Pin}
        label={announcement.pinned ? t('pin.remove') : t('pin.add')}
        isLoading={isPinning}
        onPress={togglePin}
      />
      <Button
        variant="destructiveOutline"
        icon={Trash}
        label={t('delete.action')}
        isLoading={isDeleting}
        onPress={confirmDeletion}
      />
    </>
  );
}
