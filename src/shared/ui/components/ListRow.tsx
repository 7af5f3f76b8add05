import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { WrappingRow } from './WrappingRow';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
}

const TITLE_LINE_COUNT = 2;
const SUBTITLE_LINE_COUNT = 4;
/** Above this scale, a long word needs the chevron's width. */
const MAX_CHEVRON_FONT_SCALE = 1.5;
const ROW_CLASS = 'min-h-16 flex-row items-center gap-3 px-4 py-3';

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {leading}
      <WrappingRow className="flex-1" trailing={trailing}>
        <Text size="row" weight="medium" numberOfLines={Math.ceil(TITLE_LINE_COUNT * fontScale)}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            size="detail"
            color="muted-foreground"
            numberOfLines={Math.ceil(SUBTITLE_LINE_COUNT * fontScale)}
          >
            {subtitle}
          </Text>
        ) : null}
      </WrappingRow>
      {hasChevron && fontScale <= MAX_CHEVRON_FONT_SCALE && (
        <Icon source={ChevronRight} color="muted-foreground" />
      )}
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
