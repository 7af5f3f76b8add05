import { useCallback, useMemo, useState } from 'react';
import { matchesSearch } from '../../../shared/domain/search';

interface SearchableFlat {
  blockName: string | null;
  ownerName?: string | null;
}

export interface FlatSearch {
  text: string;
  blockName: string | null;
  blockNames: string[];
  setText: (text: string) => void;
  setBlockName: (blockName: string | null) => void;
  clearSearch: () => void;
  matchesFlat: (flat: SearchableFlat, label: string) => boolean;
}

/** The text and block filters of a list of flats. */
export function useFlatSearch(flats: SearchableFlat[] | undefined): FlatSearch {
  const [text, setText] = useState('');
  const [selectedBlockName, setBlockName] = useState<string | null>(null);
  const blockNames = useMemo(
    () => [...new Set(flats?.flatMap(flat => flat.blockName ?? []))],
    [flats],
  );
  const blockName = blockNames.find(name => name === selectedBlockName) ?? null;

  const matchesFlat = useCallback(
    (flat: SearchableFlat, label: string) =>
      (blockName === null || flat.blockName === blockName) &&
      matchesSearch(text, [label, flat.ownerName ?? null]),
    [blockName, text],
  );
  const clearSearch = useCallback(() => {
    setText('');
    setBlockName(null);
  }, []);

  return { text, blockName, blockNames, setText, setBlockName, clearSearch, matchesFlat };
}
