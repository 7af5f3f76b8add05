import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import type { Month } from '../../../shared/domain/calendar';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import type { FormModel } from '../../../shared/ui/forms/FormModel';
import { useFormSteps, type FormStep } from '../../../shared/ui/forms/useFormSteps';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import { useCurrentMonth } from '../../../shared/ui/hooks/useToday';
import { listSourceRows } from '../domain/flatListRows';
import { useFlatListImport, type FlatListImport } from './useFlatListImport';

const STEP_NAMES = ['source', 'review'] as const;

interface ImportValues {
  startMonth: Month;
}

interface ImportFlatsViewModel
  extends FormModel<ImportValues>, Pick<FlatListImport, 'source' | 'draft'> {
  step: FormStep<(typeof STEP_NAMES)[number]>;
  submitLabel: string;
  /** Null when there is no new flat, or no earlier month to bill it from. */
  minStartMonth: Month | null;
}

export function useImportFlatsScreen(): ImportFlatsViewModel {
  const { t } = useTranslation(['imports', 'common']);
  const api = useApi();
  const building = useBuilding();
  const currentMonth = useCurrentMonth();
  const closeWithToast = useCloseWithToast();
  const form = useForm<ImportValues>({ defaultValues: { startMonth: currentMonth } });
  const step = useFormSteps(STEP_NAMES, (): void => mutation.clearError());
  const { source, draft, submitSource, fixAction } = useFlatListImport(step.goForward, building.id);
  const pendingRows = draft.rows.filter(row => row.status !== 'unchanged');

  const mutation = useApiMutation({
    event: 'flatsChanged',
    sendRequest: (values: ImportValues, headers) =>
      api.importFlats({
        query: { buildingId: building.id },
        headers,
        body: { ...values, rows: listSourceRows(pendingRows) },
      }),
    onSuccess: counts =>
      closeWithToast(pendingRows.length > 0 ? t('flats.imported', counts) : t('flats.upToDate')),
  });

  const isSource = step.name === 'source';
  const importLabel =
    pendingRows.length > 0 ? t('flats.action', { count: pendingRows.length }) : t('common:done');
  const hasNewFlat = draft.rows.some(row => row.status === 'new');
  return {
    control: form.control,
    isDirty: source.isDirty || pendingRows.length > 0,
    mutation: { ...mutation, isPending: mutation.isPending || source.isReading },
    submitForm: isSource
      ? submitSource
      : (fixAction?.openFirstRow ?? form.handleSubmit(mutation.submitInput)),
    submitLabel: isSource ? t('common:continue') : (fixAction?.label ?? importLabel),
    minStartMonth: hasNewFlat && building.startMonth < currentMonth ? building.startMonth : null,
    step,
    source,
    draft,
  };
}
