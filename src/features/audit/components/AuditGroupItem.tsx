import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { formatAmount } from '../../../shared/domain/money';
import { joinDetails } from '../../../shared/domain/text';
import type { AuditEntity, AuditGroup } from '../../../shared/infrastructure/api/generated';
import { Text } from '../../../shared/ui/components/Text';
import { TimelineItem } from '../../../shared/ui/components/TimelineItem';
import { useActorName } from '../hooks/useActorName';
import { useFieldText } from '../hooks/useFieldText';

const SUMMABLE_ENTITIES: AuditEntity[] = ['payment', 'expense', 'income', 'due'];

/** The entries of one bulk write as one card, which opens them. */
export function AuditGroupItem({
  group,
  isLast,
}: {
  group: AuditGroup;
  isLast: boolean;
}): ReactElement {
  const { t } = useTranslation(['audit', 'common']);
  const navigation = useNavigation();
  const { newestEntry, entryCount, totalAmount } = group;
  const { at, entity, action } = newestEntry;
  const name = useActorName(newestEntry);
  const getFieldText = useFieldText();
  const kind = entity === 'due' && getFieldText('kind', newestEntry.after ?? newestEntry.before);

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('AuditGroup', { group })}
      className="active:opacity-60"
    >
      <TimelineItem at={at} title={joinDetails(t(`entities.${entity}`), kind)} isLast={isLast}>
        <Text>{t(`group.${action}`, { name, entryCount })}</Text>
        {SUMMABLE_ENTITIES.includes(entity) && action !== 'update' && (
          <Text color="muted-foreground">
            {t('group.total', { amount: formatAmount(totalAmount) })}
          </Text>
        )}
        <Text weight="medium" color="primary">
          {t('common:seeAll')}
        </Text>
      </TimelineItem>
    </Pressable>
  );
}
