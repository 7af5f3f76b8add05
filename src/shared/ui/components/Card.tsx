import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

export function Card({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-3 rounded-2xl border border-border bg-card p-4">{children}</View>;
}

/** A card with a divider between its children. Use `CardList` for a list that can grow. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="overflow-hidden rounded-2xl border border-border bg-card">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} className={index > 0 ? 'border-t border-border' : ''}>
            {row}
          </View>
        ))}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}
