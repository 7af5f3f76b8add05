import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../shared/ui/forms/TextField';
import type { ClaimFormModel } from '../hooks/useClaimForm';

export function ReferenceField({ control }: Pick<ClaimFormModel, 'control'>): ReactElement {
  const { t } = useTranslation('claims');

  return (
    <TextField
      isOptional
      control={control}
      name="reference"
      label={t('pay.reference')}
      placeholder={t('pay.referencePlaceholder')}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
