import type { StaticScreenProps } from '@react-navigation/native';

export function MyFlatScreen(_props: StaticScreenProps<{ flatId: string } | undefined>): null {
  return null;
}
