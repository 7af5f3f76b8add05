import { useIsFocused } from '@react-navigation/native';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useApiQuery, type ApiQuery } from '../../../shared/infrastructure/query/useApiQuery';
import { useCaretakerStore } from './useCaretakerStore';

/** Refreshes the durable snapshot whenever a query would be refetched, and on screen focus. */
export function useSnapshotRefresh(): ApiQuery<string> {
  const store = useCaretakerStore();
  const buildingId = useBuilding().id;
  const isFocused = useIsFocused();

  return useApiQuery(
    ['caretaker', { buildingId }],
    async () => ({ data: await store.refreshSnapshot() }),
    { enabled: isFocused },
  );
}
