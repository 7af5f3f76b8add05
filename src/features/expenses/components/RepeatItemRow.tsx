import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAmount, parseAmount } from '../../../shared/domain/money';
import { joinDetails } from '../../../shared/domain/text';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { Checkbox } from '../../../shared/ui/components/Checkbox';
import { IconButton } from '../../../shared/ui/components/IconButton';
import { ListRow } from '../../../shared/ui/components/ListRow';
import { StatusChip } from '../../../shared/ui/components/StatusChip';
import { Text } from '../../../shared/ui/components/Text';
import { AmountField } from '../../../shared/ui/forms/AmountField';
import { BookDateField } from '../../../shared/ui/forms/DateField';
import { useDisclosure } from '../../../shared/ui/hooks/useDisclosure';
import type { RepeatItem, RepeatValues } from '../domain/repeatValues';

interface RepeatItemRowProps {
  control: Control<RepeatValues>;
  item: RepeatItem;
  index: number;
}

export function RepeatItemRow({ control, item, index }: RepeatItemRowProps): ReactElement {
  const { t } = useTranslation(['expenses', 'payments']);
  const { formatDate } = useFormatters();
  const { field } = useController({ control, name: `items.${index}.isSelected` });
  const editor = useDisclosure();
  const { source, status, isSelected } = item;
  const title = source.note ?? t(`categories.${source.category}`);

  if (status === 'repeated') {
    return (
      <ListRow
        title={title}
        trailing={<StatusChip tone="success" icon={Check} label={t('repeat.alreadyAdded')} />}
      />
    );
  }

  return (
    <View className={isSelected ? 'bg-selection' : 'bg-card'}>
      <View className="min-h-16 flex-row items-center pr-3">
        <Checkbox
          label={title}
          isChecked={isSelected}
          onToggle={() => field.onChange(!isSelected)}
        />
        <View className="flex-1 py-3">
          <Text size="row" weight="medium" numberOfLines={2}>
            {title}
          </Text>
          <Text size="detail" color="muted-foreground" numberOfLines={2}>
            {joinDetails(
              formatAmount(parseAmount(item.amount) ?? 0),
              formatDate(item.date, 'dayMonth'),
              source.vendorName,
            )}
          </Text>
          {status === 'similar_recorded' && (
            <Text size="detail" color="warning">
              {t('repeat.similarRecorded')}
            </Text>
          )}
        </View>
        {isSelected && !editor.isOpen && (
          <IconButton
            hasOutline
            icon={Pencil}
            label={t('repeat.change', { title })}
            onPress={editor.open}
          />
        )}
      </View>
      {isSelected && editor.isOpen && (
        <View className="gap-2 pb-4 pl-[52px] pr-4">
          <AmountField
            control={control}
            name={`items.${index}.amount`}
            label={t('payments:amount')}
          />
          <BookDateField
            control={control}
            name={`items.${index}.date`}
            label={t('payments:date')}
          />
        </View>
      )}
    </View>
  );
}
