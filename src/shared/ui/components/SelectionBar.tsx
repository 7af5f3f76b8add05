import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAmount } from '../../domain/money';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SelectionBarProps {
  summary: string;
  totalAmount: number;
  onClear: () => void;
  /** The action on the selection. */
  children: ReactNode;
}

export function SelectionBar({
  summary,
  totalAmount,
  onClear,
  children,
}: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  useAndroidBack(onClear);

  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
      <View className="-ml-3 shrink grow-[20] flex-row items-center">
        <IconButton icon={X} label={t('clearSelection')} onPress={onClear} />
        <View accessible aria-live="polite" className="shrink">
          <Text size="caption" color="muted-foreground">
            {summary}
          </Text>
          <Text size="heading" weight="bold">
            {formatAmount(totalAmount)}
          </Text>
        </View>
      </View>
      <View className="shrink grow">{children}</View>
    </View>
  );
}
