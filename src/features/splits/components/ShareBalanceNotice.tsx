import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/domain/money';
import { Notice } from '../../../shared/ui/components/Notice';
import { ErrorNotice } from '../../../shared/ui/states/ErrorNotice';
import type { SplitFormModel } from '../hooks/useSplitForm';

/** Says what blocks saving, or that the shares add up. */
export function ShareBalanceNotice({ form }: { form: SplitFormModel }): ReactElement {
  const { t } = useTranslation('splits');
  const { problem, method, hasAttemptedSave } = form;
  const previewError = form.equalSharesQuery.error;

  if (problem) {
    const isUnbalanced = 'difference' in problem;
    return (
      <Notice
        tone={hasAttemptedSave ? 'destructive' : 'warning'}
        icon={CircleAlert}
        title={hasAttemptedSave && isUnbalanced ? t('errors.split_unbalanced') : undefined}
        message={
          isUnbalanced
            ? t(`balance.${problem.kind}`, { amount: formatAmount(problem.difference) })
            : t(`balance.${problem.kind}`)
        }
      />
    );
  }
  if (previewError?.code === 'split_total_too_small') {
    return <ErrorNotice error={previewError} />;
  }
  return (
    <Notice
      tone="success"
      icon={CircleCheck}
      message={t(`balance.${method}`, { amount: formatAmount(form.totalAmount) })}
    />
  );
}
