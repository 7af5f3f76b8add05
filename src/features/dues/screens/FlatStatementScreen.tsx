import type { StaticScreenProps } from '@react-navigation/native';

export function FlatStatementScreen(_props: StaticScreenProps<{ flatId: string }>): null {
  return null;
}
