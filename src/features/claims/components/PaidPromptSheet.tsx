import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../shared/domain/money';
import { Button } from '../../../shared/ui/components/Button';
import { Text } from '../../../shared/ui/components/Text';
import { Sheet } from '../../../shared/ui/overlays/Sheet';
import type { ClaimFormModel } from '../hooks/useClaimForm';
import { ReferenceField } from './ReferenceField';

interface PaidPromptSheetProps {
  form: ClaimFormModel;
  onClose: () => void;
}

export function PaidPromptSheet({ form, onClose }: PaidPromptSheetProps): ReactElement {
  const { t } = useTranslation('claims');

  function submitClaim(): void {
    onClose();
    form.submitForm();
  }

  return (
    <Sheet title={t('prompt.title')} onClose={onClose}>
      <Text size="row" color="muted-foreground">
        {t('prompt.message', { amount: formatAmount(form.amount) })}
      </Text>
      <ReferenceField control={form.control} />
      <Button icon={Check} label={t('prompt.confirm')} onPress={submitClaim} />
      <Button variant="secondary" label={t('prompt.cancel')} onPress={onClose} />
    </Sheet>
  );
}
