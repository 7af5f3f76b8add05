import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../shared/ui/components/IconButton';
import { Field, type FormFieldProps } from '../../../shared/ui/forms/Field';
import { useAttachmentUpload } from '../hooks/useAttachmentUpload';
import { AttachmentPicker } from './AttachmentPicker';
import { AttachmentRow } from './AttachmentRow';

interface AttachmentFieldProps<Values extends FieldValues> extends FormFieldProps<
  Values,
  string | null
> {
  canAttachPdf?: boolean;
}

/** The form value is a file id or null. The form cannot be submitted with an unfinished upload. */
export function AttachmentField<Values extends FieldValues>({
  control,
  name,
  canAttachPdf,
  ...labels
}: AttachmentFieldProps<Values>): ReactElement {
  const { t } = useTranslation('files');
  const upload = useAttachmentUpload((fileId): void => field.onChange(fileId));
  const isUnfinished = upload.isUploading || upload.error !== null;
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: () => (isUnfinished ? t('uploadUnfinished') : undefined) },
  });

  return (
    <Field
      isOptional
      {...labels}
      errorMessage={isUnfinished ? fieldState.error?.message : undefined}
    >
      {field.value ? (
        <View className="flex-row items-center overflow-hidden rounded-xl border border-border bg-card pr-1">
          <View className="flex-1">
            <AttachmentRow fileId={field.value} title={labels.label} hasChevron={false} />
          </View>
          <IconButton icon={X} label={t('remove')} onPress={() => field.onChange(null)} />
        </View>
      ) : (
        <AttachmentPicker
          upload={upload}
          sources={canAttachPdf ? ['camera', 'library', 'pdf'] : ['camera', 'library']}
        />
      )}
    </Field>
  );
}
