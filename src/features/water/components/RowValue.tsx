import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusChip } from '../../../shared/ui/components/StatusChip';
import { Text, type TextProps } from '../../../shared/ui/components/Text';

interface RowValueProps extends Pick<TextProps, 'weight'> {
  text: string;
  isPossibleLeak?: boolean;
}

/** The units or amount at the end of a flat's row, with the leak mark below it. */
export function RowValue({ text, weight, isPossibleLeak }: RowValueProps): ReactElement {
  const { t } = useTranslation('water');

  return (
    <View className="items-end gap-1">
      <Text size="row" weight={weight}>
        {text}
      </Text>
      {isPossibleLeak && <StatusChip tone="warning" icon={Droplet} label={t('possibleLeak')} />}
    </View>
  );
}
