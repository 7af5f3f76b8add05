import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/domain/money';
import { Notice } from '../../../shared/ui/components/Notice';
import type { ClaimFormModel } from '../hooks/useClaimForm';

export function PayableAmountNotice({ form }: { form: ClaimFormModel }): ReactElement | null {
  const { t } = useTranslation('claims');
  const { payableAmount, hasPayableAmountChanged } = form;
  if (form.mutation.hasSucceeded() || (payableAmount > 0 && !hasPayableAmountChanged)) {
    return null;
  }

  const textKey = payableAmount > 0 ? 'duesChanged' : 'nothingPayable';
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={t(`pay.${textKey}.title`)}
      message={t(`pay.${textKey}.message`, { amount: formatAmount(payableAmount) })}
    />
  );
}
