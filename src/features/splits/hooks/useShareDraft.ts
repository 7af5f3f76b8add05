import { useCallback, useMemo, useState } from 'react';
import { formatRupees } from '../../../shared/domain/money';
import { matchesSearch } from '../../../shared/domain/search';
import type { SplitDetail, SplitParticipant } from '../../../shared/infrastructure/api/generated';
import { listCandidates, type DraftShare } from '../domain/splitValues';

export interface ShareDraft {
  /** The selected candidates, in list order. */
  shares: DraftShare[];
  /** By user id. A candidate is selected when it has an entry. */
  amountTexts: ReadonlyMap<string, string>;
  matchingCandidates: SplitParticipant[];
  isEveryMatchSelected: boolean;
  isDirty: boolean;
  searchText: string;
  setSearchText: (text: string) => void;
  setSelected: (participants: SplitParticipant[], isSelected: boolean) => void;
  setAmountText: (userId: string, text: string) => void;
}

function buildAmountTexts(split: SplitDetail | undefined, creatorId: string): Map<string, string> {
  return new Map(
    split
      ? split.shares.map(share => [share.userId, formatRupees(share.amount)])
      : [[creatorId, '']],
  );
}

/** The setters have stable identities, so that memoized rows do not re-render. */
export function useShareDraft(
  members: SplitParticipant[],
  split: SplitDetail | undefined,
  creatorId: string,
): ShareDraft {
  const storedTexts = useMemo(() => buildAmountTexts(split, creatorId), [split, creatorId]);
  const [editedTexts, setEditedTexts] = useState<Map<string, string> | null>(null);
  const amountTexts = editedTexts ?? storedTexts;
  const [searchText, setSearchText] = useState('');
  const candidates = useMemo(
    () => listCandidates(members, split?.shares ?? [], creatorId),
    [members, split, creatorId],
  );
  const matchingCandidates = useMemo(
    () =>
      candidates.filter(({ name, flatLabels }) => matchesSearch(searchText, [name, ...flatLabels])),
    [candidates, searchText],
  );

  const setSelected = useCallback(
    (participants: SplitParticipant[], isSelected: boolean) => {
      setEditedTexts(previousTexts => {
        const nextTexts = new Map(previousTexts ?? storedTexts);
        for (const { userId } of participants) {
          if (isSelected) {
            nextTexts.set(userId, nextTexts.get(userId) ?? '');
          } else {
            nextTexts.delete(userId);
          }
        }
        return nextTexts;
      });
    },
    [storedTexts],
  );

  const setAmountText = useCallback(
    (userId: string, text: string) => {
      setEditedTexts(previousTexts => new Map(previousTexts ?? storedTexts).set(userId, text));
    },
    [storedTexts],
  );

  return {
    shares: candidates.flatMap(({ userId }) => {
      const amountText = amountTexts.get(userId);
      return amountText === undefined ? [] : { userId, amountText };
    }),
    amountTexts,
    matchingCandidates,
    isEveryMatchSelected: matchingCandidates.every(({ userId }) => amountTexts.has(userId)),
    isDirty: editedTexts !== null,
    searchText,
    setSearchText,
    setSelected,
    setAmountText,
  };
}
