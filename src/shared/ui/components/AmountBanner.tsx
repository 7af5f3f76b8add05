import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formatAmount } from '../../domain/money';
import { Overline } from './Overline';
import { Text } from './Text';

interface AmountBannerProps {
  label: string;
  amount: number;
  children?: ReactNode;
}

export function AmountBanner({ label, amount, children }: AmountBannerProps): ReactElement {
  return (
    <View className="gap-2.5 rounded-2xl bg-banner px-5 py-4">
      <View>
        <Overline color="banner-foreground">{label}</Overline>
        <Text size="display" weight="bold" color="banner-foreground" maxFontSizeMultiplier={1.2}>
          {formatAmount(amount)}
        </Text>
      </View>
      {children}
    </View>
  );
}
