import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Block } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useFieldErrorHandler } from '../../../shared/ui/forms/useFieldErrorHandler';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';

interface BlockValues {
  name: string;
}

/** Renames `block`, or creates a block when it is undefined. */
export function useBlockForm(block: Block | undefined): FormModel<BlockValues> {
  const { t } = useTranslation('flats');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const { formatBlockName } = useFormatters();
  const closeWithToast = useCloseWithToast();
  const form = useForm<BlockValues>({ defaultValues: { name: block?.name ?? '' } });

  const mutation = useApiMutation({
    event: 'flatsChanged',
    sendRequest: (body: BlockValues, headers) =>
      block
        ? api.renameBlock({ query, path: { id: block.id }, body })
        : api.createBlock({ query, headers, body }),
    onSuccess: ({ name }) => closeWithToast(t('outcomes.saved', { label: formatBlockName(name) })),
    errorHandlers: { block_name_duplicate: useFieldErrorHandler(form, 'name') },
  });

  return buildFormModel(form, mutation);
}
