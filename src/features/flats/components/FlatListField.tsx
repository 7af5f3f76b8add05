import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FormFieldProps } from '../../../shared/ui/forms/Field';
import { TextField } from '../../../shared/ui/forms/TextField';
import { parseFlatList } from '../domain/parseFlatList';
import { useListErrorMessage } from '../hooks/useListErrorMessage';

export function FlatListField<Values extends FieldValues>(
  props: Pick<FormFieldProps<Values>, 'control' | 'name'>,
): ReactElement {
  const { t } = useTranslation('flats');
  const getListErrorMessage = useListErrorMessage();

  return (
    <TextField
      {...props}
      multiline
      numberOfLines={4}
      label={t('layout.flatList')}
      hint={t('layout.flatListHint')}
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={Infinity}
      validate={text => getListErrorMessage(parseFlatList(text))}
    />
  );
}
