import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BankDecision, ExpenseCategory } from '../../../shared/infrastructure/api/generated';
import { Button } from '../../../shared/ui/components/Button';
import { TextButton } from '../../../shared/ui/components/TextButton';
import { ExpenseCategoryField } from '../../expenses';

interface DebitOptionsProps {
  decision: BankDecision | null;
  onChoose: (decision: BankDecision) => void;
}

export function DebitOptions({ decision, onChoose }: DebitOptionsProps): ReactElement {
  const { t } = useTranslation('imports');
  const form = useForm<{ category: ExpenseCategory }>({
    defaultValues: { category: decision?.type === 'expense' ? decision.category : 'other' },
  });

  return (
    <>
      <ExpenseCategoryField control={form.control} name="category" />
      <Button
        label={t('statement.addExpense')}
        onPress={() => onChoose({ type: 'expense', ...form.getValues() })}
      />
      <TextButton label={t('statement.ignore')} onPress={() => onChoose({ type: 'ignore' })} />
    </>
  );
}
