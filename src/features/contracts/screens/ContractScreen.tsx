import type { StaticScreenProps } from '@react-navigation/native';

export function ContractScreen(_props: StaticScreenProps<{ contractId: string }>): null {
  return null;
}
