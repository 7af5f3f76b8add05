import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import type { Month } from '../../../shared/domain/calendar';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import type { FormSubmission } from '../../../shared/ui/forms/FormModel';
import { useFormSteps, type FormStep } from '../../../shared/ui/forms/useFormSteps';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import { useCurrentMonth } from '../../../shared/ui/hooks/useToday';
import { useBlocksQuery } from './queries';
import { useFlatDraft, type FlatDraft } from './useFlatDraft';

const STEP_NAMES = ['layout', 'preview'] as const;

interface BillingValues {
  startMonth: Month;
}

interface AddFlatsViewModel extends FormSubmission {
  control: Control<BillingValues>;
  step: FormStep<(typeof STEP_NAMES)[number]>;
  draft: FlatDraft;
  minStartMonth: Month;
  existingBlockNames: string[];
}

export function useAddFlatsScreen(): AddFlatsViewModel {
  const { t } = useTranslation('flats');
  const api = useApi();
  const building = useBuilding();
  const closeWithToast = useCloseWithToast();
  const blocks = useBlocksQuery().data ?? [];
  const draft = useFlatDraft();
  const form = useForm<BillingValues>({ defaultValues: { startMonth: useCurrentMonth() } });

  const mutation = useApiMutation({
    event: 'flatsChanged',
    sendRequest: ({ startMonth }: BillingValues, headers) =>
      api.addFlats({
        query: { buildingId: building.id },
        headers,
        body: { startMonth, flats: draft.flats },
      }),
    onSuccess: ({ items }) => closeWithToast(t('add.added', { count: items.length })),
  });

  const step = useFormSteps(STEP_NAMES, mutation.clearError);
  const submitHandlers = {
    layout: () => draft.applyLayout(step.goForward),
    preview: () =>
      draft.flats.length > 0 ? mutation.submitInput(form.getValues()) : step.goBack(),
  };

  return {
    control: form.control,
    isDirty: draft.isDirty,
    mutation,
    submitForm: submitHandlers[step.name],
    step,
    draft,
    minStartMonth: building.startMonth,
    existingBlockNames: blocks.filter(block => !block.archived).map(block => block.name),
  };
}
