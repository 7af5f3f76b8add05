import type { StaticScreenProps } from '@react-navigation/native';

export function RequestScreen(_props: StaticScreenProps<{ requestId: string }>): null {
  return null;
}
