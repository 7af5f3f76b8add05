import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../../shared/ui/components/TextButton';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { FlatDraftPreview, FlatLayoutFields } from '../../flats';
import { FlatListReview, FlatListSourceFields, ImportFlatsRow } from '../../imports';
import { BuildingFields } from '../components/BuildingFields';
import { useCreateBuildingScreen } from '../hooks/useCreateBuildingScreen';

export function CreateBuildingScreen(): ReactElement {
  const { t } = useTranslation('buildings');
  const viewModel = useCreateBuildingScreen();
  const { step, draft, flatImport, setIsImporting } = viewModel;
  const isPreview = step.name === 'preview';

  return (
    <FormScreen
      title={t('create.title')}
      subtitle={t(`create.steps.${step.name}`)}
      form={viewModel}
      step={step}
      submitLabel={viewModel.submitLabel}
      hasOwnScrolling={isPreview}
    >
      {step.name === 'details' && <BuildingFields control={viewModel.control} />}
      {step.name === 'layout' && flatImport && (
        <>
          <FlatListSourceFields source={flatImport.source} />
          <TextButton
            label={t('create.enterFlats')}
            isDisabled={flatImport.source.isReading}
            onPress={() => setIsImporting(false)}
          />
        </>
      )}
      {step.name === 'layout' && !flatImport && (
        <>
          <ImportFlatsRow onPress={() => setIsImporting(true)} />
          <FlatLayoutFields control={draft.control} />
          <TextButton label={t('create.skipFlats')} onPress={viewModel.skipFlats} />
        </>
      )}
      {isPreview &&
        (flatImport ? (
          <FlatListReview draft={flatImport.draft} />
        ) : (
          <FlatDraftPreview draft={draft} />
        ))}
    </FormScreen>
  );
}
