import { useCallback, useMemo, useState } from 'react';

export interface Selection {
  selectedIds: ReadonlySet<string>;
  /** Has a stable identity, so that memoized rows do not re-render. */
  toggleId: (id: string) => void;
  addIds: (ids: string[]) => void;
  clearSelection: () => void;
}

/** A multi-selection. An id that leaves `selectableIds` is deselected, also if it returns later. */
export function useSelection(selectableIds: string[]): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const selectableIdSet = useMemo(() => new Set(selectableIds), [selectableIds]);

  const validIds = [...selectedIds].filter(id => selectableIdSet.has(id));
  if (validIds.length < selectedIds.size) {
    setSelectedIds(new Set(validIds));
  }

  const toggleId = useCallback((id: string) => {
    setSelectedIds(previousIds => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(id)) {
        nextIds.add(id);
      }
      return nextIds;
    });
  }, []);

  return {
    selectedIds,
    toggleId,
    addIds: ids => setSelectedIds(previousIds => new Set([...previousIds, ...ids])),
    clearSelection: () => setSelectedIds(new Set()),
  };
}
