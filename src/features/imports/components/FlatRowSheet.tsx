import { useMemo, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { FlatField, FlatListRow } from '../../../shared/infrastructure/api/generated';
import { Button } from '../../../shared/ui/components/Button';
import { TextButton } from '../../../shared/ui/components/TextButton';
import { SwitchField } from '../../../shared/ui/forms/SwitchField';
import { TextField, type TextFieldProps } from '../../../shared/ui/forms/TextField';
import { Sheet } from '../../../shared/ui/overlays/Sheet';
import { ErrorNotice } from '../../../shared/ui/states/ErrorNotice';
import { useCellErrorMessage } from '../hooks/useCellErrorMessage';
import type { FlatListDraft, RowValues } from '../hooks/useFlatListDraft';

/** At a font scale of 1. Two fields that do not fit side by side are stacked. */
const MIN_FIELD_WIDTH = 120;

/** Edits the cells as text, so that the server applies the same rules as to the file. */
export function FlatRowSheet({
  draft,
  row,
}: {
  draft: FlatListDraft;
  row: FlatListRow;
}): ReactElement {
  const { t } = useTranslation(['imports', 'flats', 'common']);
  const { fontScale } = useWindowDimensions();
  const getErrorMessage = useCellErrorMessage();
  const errors = useMemo(
    () =>
      Object.fromEntries(
        row.errors.map(error => [
          error.column,
          { type: error.code, message: getErrorMessage(error) },
        ]),
      ),
    [row, getErrorMessage],
  );
  const savedValues: RowValues = { ...row.cells, isOwnFlat: draft.isOwnFlat(row) };
  const { control, handleSubmit } = useForm({ defaultValues: savedValues, errors });
  // `formState.isDirty` would stay true after saving a row that is still invalid.
  const isDirty = Object.entries(useWatch({ control })).some(
    ([name, value]) => value !== savedValues[name as keyof RowValues],
  );
  const closeSheet = (): void => draft.setEditedRow(undefined);

  function getFieldProps(name: FlatField): TextFieldProps<RowValues> {
    return {
      control,
      name,
      label: t(`flats.fields.${name}`),
      isOptional: name !== 'number',
      autoCorrect: false,
    };
  }

  return (
    <Sheet title={t('row', { row: row.rowNumber })} isDirty={isDirty} onClose={closeSheet}>
      {slideOut => (
        <>
          <View className="flex-row flex-wrap gap-3">
            <View className="grow" style={{ flexBasis: MIN_FIELD_WIDTH * fontScale }}>
              <TextField {...getFieldProps('blockName')} />
            </View>
            <View className="grow" style={{ flexBasis: MIN_FIELD_WIDTH * fontScale }}>
              <TextField {...getFieldProps('number')} />
            </View>
          </View>
          <TextField {...getFieldProps('ownerName')} autoCapitalize="words" />
          <TextField {...getFieldProps('ownerPhone')} keyboardType="phone-pad" />
          <TextField {...getFieldProps('dueAmount')} keyboardType="decimal-pad" />
          <TextField
            {...getFieldProps('openingBalance')}
            keyboardType="numbers-and-punctuation"
            hint={t('flats.balanceHint')}
          />
          {draft.canMarkOwnFlat && (
            <SwitchField
              control={control}
              name="isOwnFlat"
              label={t('flats:preview.markOwnFlat')}
            />
          )}
          <ErrorNotice error={draft.editMutation.error} />
          <Button
            label={t('common:done')}
            isLoading={draft.editMutation.isPending}
            onPress={handleSubmit(values =>
              draft.saveEditedRow(values, () => slideOut(closeSheet)),
            )}
          />
          <TextButton
            color="destructive"
            label={t('flats.skipRow')}
            onPress={() => draft.removeEditedRow(() => slideOut(closeSheet))}
          />
        </>
      )}
    </Sheet>
  );
}
