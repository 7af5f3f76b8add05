import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Overline } from './Overline';

interface SectionHeaderProps {
  title: string;
  action?: ReactNode;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-3">
      <Overline role="heading">{title}</Overline>
      {action}
    </View>
  );
}

/** The negative margin offsets the parent's gap, which the header's own height replaces. */
export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <View className="-mt-2">
      <SectionHeader {...headerProps} />
      <View className="gap-3">{children}</View>
    </View>
  );
}
