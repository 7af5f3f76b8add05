import type { StaticScreenProps } from '@react-navigation/native';

export function MyWaterScreen(_props: StaticScreenProps<{ flatId: string } | undefined>): null {
  return null;
}
