import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { MonthField } from '../../../shared/ui/forms/MonthField';
import { FlatDraftPreview } from '../components/FlatDraftPreview';
import { FlatLayoutFields } from '../components/FlatLayoutFields';
import { useAddFlatsScreen } from '../hooks/useAddFlatsScreen';

export function AddFlatsScreen(): ReactElement {
  const { t } = useTranslation(['flats', 'common']);
  const viewModel = useAddFlatsScreen();
  const { step, draft } = viewModel;
  const isPreview = step.name === 'preview';
  const count = draft.flats.length;
  const previewLabel = count > 0 ? t('add.action', { count }) : t('common:back');

  return (
    <FormScreen
      title={t('add.title')}
      form={viewModel}
      step={step}
      submitLabel={isPreview ? previewLabel : t('common:continue')}
      hasOwnScrolling={isPreview}
    >
      {isPreview ? (
        <FlatDraftPreview draft={draft} />
      ) : (
        <>
          <FlatLayoutFields
            control={draft.control}
            existingBlockNames={viewModel.existingBlockNames}
          />
          <MonthField
            control={viewModel.control}
            name="startMonth"
            label={t('billedFrom')}
            minMonth={viewModel.minStartMonth}
          />
        </>
      )}
    </FormScreen>
  );
}
