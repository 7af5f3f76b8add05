import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
}

const ROW_CLASS = 'min-h-16 flex-row items-center gap-3 px-4 py-3';

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text size="row" weight="medium" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text size="detail" color="muted-foreground" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon source={ChevronRight} color="muted-foreground" />}
    </>
  );

  if (!onPress) {
    return <View className={ROW_CLASS}>{content}</View>;
  }
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${ROW_CLASS} active:bg-muted`}>
      {content}
    </Pressable>
  );
}
