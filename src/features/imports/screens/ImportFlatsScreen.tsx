import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { MonthField } from '../../../shared/ui/forms/MonthField';
import { FlatListReview } from '../components/FlatListReview';
import { FlatListSourceFields } from '../components/FlatListSourceFields';
import { useImportFlatsScreen } from '../hooks/useImportFlatsScreen';

export function ImportFlatsScreen(): ReactElement {
  const { t } = useTranslation(['imports', 'flats']);
  const viewModel = useImportFlatsScreen();
  const { step, control, minStartMonth } = viewModel;
  const isReview = step.name === 'review';
  const startMonthField = minStartMonth !== null && (
    <MonthField
      control={control}
      name="startMonth"
      label={t('flats:billedFrom')}
      minMonth={minStartMonth}
    />
  );

  return (
    <FormScreen
      title={t('flats.title')}
      form={viewModel}
      step={step}
      submitLabel={viewModel.submitLabel}
      hasOwnScrolling={isReview}
    >
      {isReview ? (
        <FlatListReview draft={viewModel.draft} newFlatFields={startMonthField} />
      ) : (
        <FlatListSourceFields source={viewModel.source} />
      )}
    </FormScreen>
  );
}
