import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Month } from '../../../shared/domain/calendar';
import { parseAmount, parseValidAmount } from '../../../shared/domain/money';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { CreateBuildingData } from '../../../shared/infrastructure/api/generated';
import {
  useApiMutation,
  type ApiMutation,
} from '../../../shared/infrastructure/query/useApiMutation';
import type { FormSubmission } from '../../../shared/ui/forms/FormModel';
import { useFormSteps, type FormStep } from '../../../shared/ui/forms/useFormSteps';
import { useCurrentMonth } from '../../../shared/ui/hooks/useToday';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';
import { useFlatDraft, type FlatDraft } from '../../flats';
import { useFlatListImport, type FlatListImport } from '../../imports';
import { useOpenBuilding } from './useOpenBuilding';

const STEP_NAMES = ['details', 'layout', 'preview'] as const;

export interface BuildingValues {
  name: string;
  dueAmount: string;
  corpusOpening: string;
  startMonth: Month;
}

interface CreateBuildingViewModel extends FormSubmission {
  control: Control<BuildingValues>;
  step: FormStep<(typeof STEP_NAMES)[number]>;
  draft: FlatDraft;
  /** Null while the flats are entered by layout instead. */
  flatImport: FlatListImport | null;
  submitLabel: string;
  setIsImporting: (isImporting: boolean) => void;
  skipFlats: () => void;
}

type BuildingInput = BuildingValues & Pick<CreateBuildingData['body'], 'flats'>;

function useCreateBuildingMutation(): ApiMutation<BuildingInput> {
  const { t } = useTranslation('buildings');
  const api = useApi();
  const openBuilding = useOpenBuilding();
  const showToast = useToast();

  return useApiMutation({
    event: 'membershipChanged',
    sendRequest: (input: BuildingInput, headers) => {
      const dueAmount = parseValidAmount(input.dueAmount);
      const corpusOpening = parseAmount(input.corpusOpening) ?? 0;
      return api.createBuilding({ headers, body: { ...input, dueAmount, corpusOpening } });
    },
    onSuccess: building => {
      showToast(t('create.created', { name: building.name }));
      return openBuilding(building);
    },
  });
}

export function useCreateBuildingScreen(): CreateBuildingViewModel {
  const { t } = useTranslation(['buildings', 'common']);
  const form = useForm<BuildingValues>({
    defaultValues: { name: '', dueAmount: '', corpusOpening: '', startMonth: useCurrentMonth() },
  });
  const mutation = useCreateBuildingMutation();
  const step = useFormSteps(STEP_NAMES, mutation.clearError);
  const draft = useFlatDraft();
  const importState = useFlatListImport(step.goForward);
  const [isImporting, setIsImporting] = useState(false);
  const flatImport = isImporting ? importState : null;

  function createBuilding(): void {
    const flats = flatImport?.draft.listNewFlats() ?? draft.flats;
    mutation.submitInput({ ...form.getValues(), flats });
  }

  const submitHandlers = {
    details: form.handleSubmit(step.goForward),
    layout: flatImport?.submitSource ?? (() => draft.applyLayout(step.goForward)),
    preview: flatImport?.fixAction?.openFirstRow ?? createBuilding,
  };
  const previewLabel = flatImport?.fixAction?.label ?? t('create.action');

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    mutation: { ...mutation, isPending: mutation.isPending || importState.source.isReading },
    submitForm: submitHandlers[step.name],
    submitLabel: step.name === 'preview' ? previewLabel : t('common:continue'),
    step,
    draft,
    flatImport,
    setIsImporting,
    skipFlats: () => {
      draft.clearFlats();
      step.goForward();
    },
  };
}
