import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../components/Button';
import { Icon, type IconSource } from '../components/Icon';
import { Text } from '../components/Text';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-5 py-8">
      <View className="h-24 w-24 items-center justify-center rounded-full bg-accent">
        <Icon source={icon} size={44} strokeWidth={1.6} color="primary" />
      </View>
      <View className="w-full max-w-80 gap-2">
        <Text role="heading" size="heading" weight="bold" className="text-center">
          {title}
        </Text>
        <Text size="row" color="muted-foreground" className="text-center">
          {message}
        </Text>
      </View>
      {action && (
        <View className="max-w-full">
          <Button {...action} />
        </View>
      )}
    </View>
  );
}
