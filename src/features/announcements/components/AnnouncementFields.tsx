import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';
import { TextField } from '../../../shared/ui/forms/TextField';
import type { AnnouncementValues } from '../domain/announcementValues';

interface AnnouncementFieldsProps {
  control: Control<AnnouncementValues>;
  bodyHint: string;
}

export function AnnouncementFields({ control, bodyHint }: AnnouncementFieldsProps): ReactElement {
  const { t } = useTranslation('announcements');

  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('fields.title')}
        placeholder={t('fields.titlePlaceholder')}
      />
      <TextField
        multiline
        numberOfLines={8}
        control={control}
        name="body"
        label={t('fields.body')}
        placeholder={t('fields.bodyPlaceholder')}
        hint={bodyHint}
        maxLength={LIMITS.maxAnnouncementLength}
      />
    </>
  );
}
