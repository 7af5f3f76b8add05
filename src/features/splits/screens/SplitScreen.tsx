import type { StaticScreenProps } from '@react-navigation/native';

export function SplitScreen(_props: StaticScreenProps<{ splitId: string }>): null {
  return null;
}
