import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Announcement } from '../../../shared/infrastructure/api/generated';
import { Avatar } from '../../../shared/ui/components/Avatar';
import { Card, Divider } from '../../../shared/ui/components/Card';
import { StatusChip } from '../../../shared/ui/components/StatusChip';
import { Text } from '../../../shared/ui/components/Text';
import { WrappingRow } from '../../../shared/ui/components/WrappingRow';
import { useInstantText } from '../../../shared/ui/hooks/useInstantText';

export function AnnouncementCard({ announcement }: { announcement: Announcement }): ReactElement {
  const { t } = useTranslation('announcements');
  const getInstantText = useInstantText();
  const { title, body, pinned, createdAt, editedAt } = announcement;
  const authorName = announcement.authorName ?? t('committee');

  return (
    <Card>
      <Text selectable role="heading" size="heading" weight="bold">
        {title}
      </Text>
      <View className="flex-row items-center gap-3">
        <Avatar name={authorName} />
        <WrappingRow
          className="flex-1"
          trailing={pinned && <StatusChip tone="neutral" icon={Pin} label={t('pin.pinned')} />}
        >
          <Text weight="medium" numberOfLines={1}>
            {authorName}
          </Text>
          <Text size="detail" color="muted-foreground">
            {getInstantText(createdAt)}
          </Text>
        </WrappingRow>
      </View>
      <Divider />
      <Text selectable size="row">
        {body}
      </Text>
      {editedAt ? (
        <Text size="caption" color="muted-foreground">
          {t('edited', { time: getInstantText(editedAt) })}
        </Text>
      ) : null}
    </Card>
  );
}
