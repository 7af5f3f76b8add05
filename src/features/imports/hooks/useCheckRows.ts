import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { FlatListRow } from '../../../shared/infrastructure/api/generated';
import { listSourceRows } from '../domain/flatListRows';

/** Validates the rows' cells on the server, and with `buildingId` compares them with its flats. */
export function useCheckRows(buildingId?: string): (rows: FlatListRow[]) => Promise<FlatListRow[]> {
  const api = useApi();

  return async rows => {
    const body = { rows: listSourceRows(rows) };
    const response = buildingId
      ? await api.compareFlatRows({ query: { buildingId }, body })
      : await api.validateFlatRows({ body });
    return response.data.rows;
  };
}
