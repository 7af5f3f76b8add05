import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/domain/money';
import { Button } from '../../../shared/ui/components/Button';
import { Text } from '../../../shared/ui/components/Text';
import { Sheet } from '../../../shared/ui/overlays/Sheet';
import type { ClaimFormModel } from '../hooks/useClaimForm';
import { PayableAmountNotice } from './PayableAmountNotice';
import { ReferenceField } from './ReferenceField';

interface PaidPromptSheetProps {
  form: ClaimFormModel;
  onClose: () => void;
  /** Replaces `onClose` when the user closes the sheet without claiming. */
  onDismiss: () => void;
}

export function PaidPromptSheet({ form, onClose, onDismiss }: PaidPromptSheetProps): ReactElement {
  const { t } = useTranslation('claims');

  function submitClaim(): void {
    onClose();
    form.submitForm();
  }

  return (
    <Sheet title={t('prompt.title')} onClose={onDismiss}>
      {slideOut => (
        <>
          <Text size="row" color="muted-foreground">
            {t('prompt.message', { amount: formatAmount(form.amount) })}
          </Text>
          <PayableAmountNotice form={form} />
          <ReferenceField control={form.control} />
          <Button icon={Check} label={t('prompt.confirm')} onPress={() => slideOut(submitClaim)} />
          <Button
            variant="secondary"
            label={t('prompt.cancel')}
            onPress={() => slideOut(onDismiss)}
          />
        </>
      )}
    </Sheet>
  );
}
