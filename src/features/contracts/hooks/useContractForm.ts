import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useEditedRecord } from '../../../shared/ui/forms/useEditedRecord';
import { useFieldErrorHandler } from '../../../shared/ui/forms/useFieldErrorHandler';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import { useToday } from '../../../shared/ui/hooks/useToday';
import {
  buildContractBody,
  buildContractValues,
  type ContractFormParams,
  type ContractValues,
} from '../domain/contractValues';

export function useContractForm(params: ContractFormParams): FormModel<ContractValues> {
  const { t } = useTranslation('contracts');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();
  const today = useToday();
  const form = useForm({ defaultValues: buildContractValues(params, today) });
  const { record, reloadRecord } = useEditedRecord({
    form,
    source: params.mode === 'edit' ? params.contract : undefined,
    buildValues: contract => buildContractValues({ mode: 'edit', contract }, today),
    fetchLatest: ({ id }) => api.getContract({ query, path: { id } }),
  });

  const mutation = useApiMutation({
    event: 'contractsChanged',
    awaitedResource: 'contracts',
    reloadRecord,
    sendRequest: (values: ContractValues, headers) => {
      const body = buildContractBody(values);
      if (record) {
        const { id, version } = record;
        return api.updateContract({ query, headers, path: { id }, body: { ...body, version } });
      }
      const renewedContractId = params.mode === 'renew' ? params.contract.id : undefined;
      return api.createContract({ query, headers, body: { ...body, renewedContractId } });
    },
    onSuccess: ({ title }) =>
      closeWithToast(t(params.mode === 'renew' ? 'renewed' : 'saved', { title })),
    errorHandlers: { contract_dates_invalid: useFieldErrorHandler(form, 'endDate') },
  });

  return buildFormModel(form, mutation);
}
