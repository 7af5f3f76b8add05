import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../../shared/ui/components/TextButton';
import { FormScreen } from '../../../shared/ui/forms/FormScreen';
import { FlatDraftPreview, FlatLayoutFields } from '../../flats';
import { BuildingFields } from '../components/BuildingFields';
import { useCreateBuildingScreen } from '../hooks/useCreateBuildingScreen';

export function CreateBuildingScreen(): ReactElement {
  const { t } = useTranslation(['buildings', 'common']);
  const viewModel = useCreateBuildingScreen();
  const { step, draft } = viewModel;
  const isPreview = step.name === 'preview';

  return (
    <FormScreen
      title={t('create.title')}
      subtitle={t(`create.steps.${step.name}`)}
      form={viewModel}
      step={step}
      submitLabel={isPreview ? t('create.title') : t('common:continue')}
      hasOwnScrolling={isPreview}
    >
      {step.name === 'details' && <BuildingFields control={viewModel.control} />}
      {step.name === 'layout' && (
        <>
          <FlatLayoutFields control={draft.control} />
          <TextButton label={t('create.skipFlats')} onPress={viewModel.skipFlats} />
        </>
      )}
      {isPreview && <FlatDraftPreview draft={draft} />}
    </FormScreen>
  );
}
