import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Block } from '../../../shared/infrastructure/api/generated';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { TextField } from '../../../shared/ui/forms/TextField';
import { useBlockForm } from '../hooks/useBlockForm';

export function BlockFormScreen({ route }: StaticScreenProps<{ block?: Block }>): ReactElement {
  const { t } = useTranslation(['flats', 'common']);
  const { block } = route.params;
  const form = useBlockForm(block);

  return (
    <FormScreen
      title={block ? t('blocks.rename') : t('blocks.add')}
      form={form}
      submitLabel={t('common:save')}
    >
      <TextField
        autoFocus
        control={form.control}
        name="name"
        label={t('blocks.name')}
        hint={t('blocks.nameHint')}
        autoCapitalize="words"
      />
    </FormScreen>
  );
}
