import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Overline } from './Overline';
import { WrappingRow } from './WrappingRow';

interface SectionHeaderProps {
  title: string;
  action?: ReactNode;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View className="min-h-11 justify-center">
      <WrappingRow trailing={action}>
        <View className="py-2">
          <Overline role="heading">{title}</Overline>
        </View>
      </WrappingRow>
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
