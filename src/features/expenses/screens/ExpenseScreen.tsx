import type { StaticScreenProps } from '@react-navigation/native';

export function ExpenseScreen(_props: StaticScreenProps<{ expenseId: string }>): null {
  return null;
}
