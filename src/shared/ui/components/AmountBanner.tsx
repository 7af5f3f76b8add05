import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formatAmount } from '../../domain/money';
import { Icon, type IconSource } from './Icon';
import { Overline } from './Overline';
import { Text } from './Text';
import { WrappingRow } from './WrappingRow';

export interface BannerChip {
  label: string;
  icon?: IconSource;
}

interface LabelledAmount {
  label: string;
  amount: number;
}

interface AmountBannerProps extends LabelledAmount {
  chip?: BannerChip;
  children?: ReactNode;
}

export function BannerLine({ label, amount }: LabelledAmount): ReactElement {
  return (
    <WrappingRow
      className="justify-end"
      accessible
      trailing={<Text color="banner-foreground">{formatAmount(amount)}</Text>}
    >
      <Text color="banner-foreground">{label}</Text>
    </WrappingRow>
  );
}

export function AmountBanner({ label, amount, chip, children }: AmountBannerProps): ReactElement {
  return (
    <View className="gap-2.5 rounded-2xl bg-banner px-5 py-4">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Overline color="banner-foreground">{label}</Overline>
          {chip && (
            <View className="shrink flex-row items-center gap-1 rounded-full bg-banner-foreground px-2 py-0.5">
              {chip.icon && <Icon source={chip.icon} size={13} color="banner" />}
              <Text size="caption" weight="bold" color="banner" className="shrink">
                {chip.label}
              </Text>
            </View>
          )}
        </View>
        <Text size="display" weight="bold" color="banner-foreground">
          {formatAmount(amount)}
        </Text>
      </View>
      {children}
    </View>
  );
}
