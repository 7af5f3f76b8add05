import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { addMonths, getFirstDate, type CalendarDate } from '../../../shared/domain/calendar';
import { parseAmount, parseValidAmount } from '../../../shared/domain/money';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { FlatRate } from '../../../shared/infrastructure/api/generated';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';
import {
  useApiMutation,
  type ApiMutation,
} from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useFormSteps, type FormStep } from '../../../shared/ui/forms/useFormSteps';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import { useSelection, type Selection } from '../../../shared/ui/hooks/useSelection';
import { useCurrentMonth } from '../../../shared/ui/hooks/useToday';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';

interface LevyValues {
  name: string;
  amount: string;
  dueDate: CalendarDate;
  scope: 'all' | 'block' | 'chosen';
  blockName: string | null;
}

export interface LevyFormModel extends FormModel<LevyValues> {
  blockNames: string[];
  scope: LevyValues['scope'];
  selection: Selection;
  /** Set when the flats are chosen on a second step. */
  step: FormStep | undefined;
  chargedFlatCount: number;
  totalAmount: number;
}

function useLevyMutation(flatIds: string[] | undefined): ApiMutation<LevyValues> {
  const { t } = useTranslation('dues');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();

  return useApiMutation({
    event: 'duesChanged',
    sendRequest: ({ name, amount, dueDate }: LevyValues, headers) =>
      api.createLevy({
        query,
        headers,
        body: { name, amount: parseValidAmount(amount), dueDate, flatIds },
      }),
    onSuccess: levy =>
      closeWithToast(t('levies.added', { name: levy.name, count: levy.flatCount })),
  });
}

export function useLevyForm(flats: FlatRate[]): LevyFormModel {
  const { t } = useTranslation('errors');
  const showToast = useToast();
  const blockNames = [...new Set(flats.flatMap(flat => flat.blockName ?? []))];
  const dueDate = getFirstDate(addMonths(useCurrentMonth(), 1));
  const form = useForm<LevyValues>({
    defaultValues: {
      name: '',
      amount: '',
      dueDate,
      scope: 'all',
      blockName: blockNames[0] ?? null,
    },
  });
  const [scope, blockName, amount] = useWatch({
    control: form.control,
    name: ['scope', 'blockName', 'amount'],
  });

  const selection = useSelection(flats.map(flat => flat.flatId));
  const flatsByScope = {
    all: flats,
    block: flats.filter(flat => flat.blockName === blockName),
    chosen: flats.filter(flat => selection.selectedIds.has(flat.flatId)),
  };
  const flatIds = flatsByScope[scope].map(flat => flat.flatId);
  const mutation = useLevyMutation(scope === 'all' ? undefined : flatIds);
  const step = useFormSteps(['details', 'flats'], mutation.clearError);

  function submitInput(values: LevyValues): void {
    if (scope === 'chosen' && step.name === 'details') {
      step.goForward();
    } else if (flatIds.length === 0) {
      showToast(t('levy_without_flats'), 'error');
    } else {
      mutation.submitInput(values);
    }
  }

  return {
    ...buildFormModel(form, { ...mutation, submitInput }),
    blockNames,
    scope,
    selection,
    step: scope === 'chosen' ? step : undefined,
    chargedFlatCount: flatIds.length,
    totalAmount: Math.min(parseAmount(amount) ?? 0, LIMITS.maxAmount) * flatIds.length,
  };
}
