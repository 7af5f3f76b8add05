import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';
import { SwitchField } from '../../../shared/ui/forms/SwitchField';
import { TextField } from '../../../shared/ui/forms/TextField';
import { useBuildingsQuery } from '../../buildings';
import type { ProfileValues } from '../hooks/useProfileForm';

const EMAIL_PATTERN = new RegExp(LIMITS.emailPattern);

export function ProfileFields({ control }: { control: Control<ProfileValues> }): ReactElement {
  const { t } = useTranslation('profile');
  // Contacts never lists a caretaker.
  const isOnlyCaretaker = useBuildingsQuery().data?.every(({ role }) => role === 'caretaker');

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        isOptional
        control={control}
        name="email"
        label={t('email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        maxLength={LIMITS.maxEmailLength}
        validate={email => (EMAIL_PATTERN.test(email) ? undefined : t('emailInvalid'))}
      />
      {!isOnlyCaretaker && (
        <SwitchField
          control={control}
          name="showPhone"
          label={t('showPhone')}
          hint={t('showPhoneHint')}
        />
      )}
    </>
  );
}
