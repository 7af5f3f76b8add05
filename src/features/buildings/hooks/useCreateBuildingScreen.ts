import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Month } from '../../../shared/domain/calendar';
import { parseAmount, parseValidAmount } from '../../../shared/domain/money';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import type { FormSubmission } from '../../../shared/ui/forms/FormModel';
import { useFormSteps, type FormStep } from '../../../shared/ui/forms/useFormSteps';
import { useCurrentMonth } from '../../../shared/ui/hooks/useToday';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';
import { useFlatDraft, type FlatDraft } from '../../flats';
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
  skipFlats: () => void;
}

export function useCreateBuildingScreen(): CreateBuildingViewModel {
  const { t } = useTranslation('buildings');
  const api = useApi();
  const openBuilding = useOpenBuilding();
  const showToast = useToast();
  const draft = useFlatDraft();
  const form = useForm<BuildingValues>({
    defaultValues: { name: '', dueAmount: '', corpusOpening: '', startMonth: useCurrentMonth() },
  });

  const mutation = useApiMutation({
    event: 'membershipChanged',
    sendRequest: (values: BuildingValues, headers) => {
      const dueAmount = parseValidAmount(values.dueAmount);
      const corpusOpening = parseAmount(values.corpusOpening) ?? 0;
      return api.createBuilding({
        headers,
        body: { ...values, dueAmount, corpusOpening, flats: draft.flats },
      });
    },
    onSuccess: building => {
      showToast(t('create.created', { name: building.name }));
      return openBuilding(building);
    },
  });

  const step = useFormSteps(STEP_NAMES, mutation.clearError);
  const submitHandlers = {
    details: form.handleSubmit(step.goForward),
    layout: () => draft.applyLayout(step.goForward),
    preview: () => mutation.submitInput(form.getValues()),
  };

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    mutation,
    submitForm: submitHandlers[step.name],
    step,
    draft,
    skipFlats: () => {
      draft.clearFlats();
      step.goForward();
    },
  };
}
