import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import House from 'lucide-react-native/icons/house';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import type { FlatListRow } from '../../../shared/infrastructure/api/generated';
import { Icon } from '../../../shared/ui/components/Icon';
import { IconTile } from '../../../shared/ui/components/IconTile';
import { StatusChip } from '../../../shared/ui/components/StatusChip';
import { Text } from '../../../shared/ui/components/Text';
import { useCellErrorMessage } from '../hooks/useCellErrorMessage';
import { useFlatRowLines } from '../hooks/useFlatRowLines';

const STATUS_STYLES = {
  invalid: { tone: 'destructive', icon: CircleAlert },
  new: { tone: 'success', icon: Plus },
  changed: { tone: 'warning', icon: Pencil },
  unchanged: { tone: 'neutral', icon: Check },
} as const;

interface FlatListItemProps {
  row: FlatListRow;
  isOwnFlat: boolean;
  onPress: () => void;
}

export function FlatListItem({ row, isOwnFlat, onPress }: FlatListItemProps): ReactElement {
  const { t } = useTranslation(['imports', 'flats']);
  const getErrorMessage = useCellErrorMessage();
  const lines = useFlatRowLines(row);

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-16 flex-row items-center gap-3 px-4 py-3 active:bg-muted"
    >
      <IconTile {...STATUS_STYLES[row.status]} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text size="row" weight="bold" numberOfLines={2} className="shrink">
            {joinDetails(row.status === 'invalid' && t('row', { row: row.rowNumber }), row.label)}
          </Text>
          {isOwnFlat && (
            <StatusChip tone="accent" icon={House} label={t('flats:preview.ownFlat')} />
          )}
        </View>
        {lines.map(line => (
          <Text key={line} size="detail" color="muted-foreground">
            {line}
          </Text>
        ))}
        {row.errors.map(error => (
          <View key={error.column}>
            <Text size="detail" color="muted-foreground" numberOfLines={1}>
              {joinDetails(t(`flats.fields.${error.column}`), row.cells[error.column])}
            </Text>
            <Text size="detail" color="destructive">
              {getErrorMessage(error)}
            </Text>
          </View>
        ))}
      </View>
      <Icon source={ChevronRight} color="muted-foreground" />
    </Pressable>
  );
}
