import { useNavigation } from '@react-navigation/native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import type { AnnouncementSummary } from '../../../shared/infrastructure/api/generated';
import { StatusChip } from '../../../shared/ui/components/StatusChip';
import { Text } from '../../../shared/ui/components/Text';
import { useInstantText } from '../../../shared/ui/hooks/useInstantText';

export function AnnouncementRow({
  announcement,
}: {
  announcement: AnnouncementSummary;
}): ReactElement {
  const { t } = useTranslation('announcements');
  const navigation = useNavigation();
  const getInstantText = useInstantText();
  const { id, title, excerpt, pinned, isUnread, authorName, createdAt } = announcement;

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Announcement', { announcementId: id })}
      className={`gap-1.5 p-4 active:opacity-60 ${isUnread ? 'bg-selection' : 'bg-card'}`}
    >
      <Text size="row" weight={isUnread ? 'bold' : 'medium'} numberOfLines={2}>
        {title}
      </Text>
      <Text color="muted-foreground" numberOfLines={2}>
        {excerpt}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-0.5">
        {isUnread && <StatusChip tone="accent" icon={CircleDot} label={t('unread')} />}
        {pinned && <StatusChip tone="neutral" icon={Pin} label={t('pin.pinned')} />}
        <Text size="caption" color="muted-foreground" numberOfLines={1} className="shrink">
          {joinDetails(getInstantText(createdAt), authorName)}
        </Text>
      </View>
    </Pressable>
  );
}
