import type { StaticScreenProps } from '@react-navigation/native';

export function PayScreen(_props: StaticScreenProps<{ flatId: string }>): null {
  return null;
}
