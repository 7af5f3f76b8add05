import { useNavigation } from '@react-navigation/native';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { getCalendarDate } from '../../../shared/domain/calendar';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { MaintenanceRequest } from '../../../shared/infrastructure/api/generated';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { Text } from '../../../shared/ui/components/Text';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { calculateAgeInDays } from '../domain/requestAge';
import { useSourceText } from '../hooks/useSourceText';
import { RequestStateChip } from './RequestStateChip';

const WARNING_AGE_DAYS = 7;
const SOURCE_ICONS = { resident: DoorClosed, caretaker: HardHat };

/** The age of an unresolved request, or the date on which a resolved one was raised. */
function RequestAge({ request }: { request: MaintenanceRequest }): ReactElement {
  const { t } = useTranslation('requests');
  const { formatDate } = useFormatters();
  const dayCount = calculateAgeInDays(request.createdAt, useToday());
  const isResolved = request.state === 'done' || request.state === 'closed';
  const isOverdue = !isResolved && dayCount >= WARNING_AGE_DAYS;
  const ageText = dayCount === 0 ? t('raisedToday') : t('age', { count: dayCount });

  return (
    <Text
      size="caption"
      weight={isOverdue ? 'bold' : 'regular'}
      color={isOverdue ? 'destructive' : 'muted-foreground'}
    >
      {isResolved ? formatDate(getCalendarDate(request.createdAt)) : ageText}
    </Text>
  );
}

export function RequestRow({ request }: { request: MaintenanceRequest }): ReactElement {
  const navigation = useNavigation();
  const sourceText = useSourceText(request);

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Request', { requestId: request.id }, { pop: true })}
      className="flex-row gap-3 px-4 py-3 active:bg-muted"
    >
      <IconTile icon={SOURCE_ICONS[request.source]} />
      <View className="flex-1">
        <Text size="row" weight="medium" numberOfLines={2}>
          {request.title}
        </Text>
        <Text size="detail" color="muted-foreground" numberOfLines={1}>
          {sourceText}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-1.5">
          <RequestStateChip state={request.state} />
          <RequestAge request={request} />
        </View>
      </View>
    </Pressable>
  );
}
