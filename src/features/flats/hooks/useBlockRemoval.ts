import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Block } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { useErrorToast } from '../../../shared/ui/hooks/useErrorToast';
import { useConfirmation } from '../../../shared/ui/overlays/ConfirmationProvider';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';

/** Returns a function that asks for confirmation and then removes the block with its flats. */
export function useBlockRemoval(): (block: Block) => void {
  const { t } = useTranslation('flats');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const { formatBlockName } = useFormatters();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();

  const mutation = useApiMutation({
    event: 'flatsChanged',
    sendRequest: ({ id }: Block) => api.removeBlock({ query, path: { id } }),
    onSuccess: ({ outcome }, { name }) =>
      showToast(t(`outcomes.${outcome}`, { label: formatBlockName(name) })),
    onError: useErrorToast(),
  });

  return block =>
    requestConfirmation({
      title: t('blocks.removeTitle', { label: formatBlockName(block.name) }),
      message:
        block.flatCount > 0
          ? t('blocks.removeMessage', { count: block.flatCount })
          : t('blocks.removeEmptyMessage'),
      confirmLabel: t('blocks.removeConfirm'),
      isDestructive: true,
      onConfirm: () => mutation.submitInput(block),
    });
}
