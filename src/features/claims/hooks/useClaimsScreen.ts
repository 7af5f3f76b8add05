import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { formatAmount, sumAmounts } from '../../../shared/domain/money';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Claim, PendingClaim } from '../../../shared/infrastructure/api/generated';
import {
  useApiMutation,
  type ApiMutation,
} from '../../../shared/infrastructure/query/useApiMutation';
import type { ApiQuery } from '../../../shared/infrastructure/query/useApiQuery';
import { useErrorToast } from '../../../shared/ui/hooks/useErrorToast';
import { useSelection, type Selection } from '../../../shared/ui/hooks/useSelection';
import { useToast } from '../../../shared/ui/overlays/ToastProvider';
import { buildResultRows, type ClaimResultRow } from '../domain/buildResultRows';
import { usePendingClaimsQuery } from './queries';
import { useDoubtfulClaimsPrompt } from './useDoubtfulClaimsPrompt';

type ClaimsView = 'pending' | 'past';

export interface ClaimsViewModel {
  query: ApiQuery<PendingClaim[]>;
  view: ClaimsView;
  setView: (view: ClaimsView) => void;
  selection: Selection;
  selectedClaims: PendingClaim[];
  isConfirming: boolean;
  confirmSelection: () => void;
  rejectSelection: () => void;
  /** Set once the server has refused at least one claim. */
  resultRows: ClaimResultRow[] | null;
  closeResults: () => void;
}

function useConfirmMutation(
  selection: Selection,
  onPartialFailure: (rows: ClaimResultRow[]) => void,
): ApiMutation<Claim[]> {
  const { t } = useTranslation('claims');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const showToast = useToast();

  return useApiMutation({
    event: 'claimsChanged',
    awaitedResource: 'claims',
    sendRequest: (claims: Claim[], headers) =>
      api.confirmClaims({ query, headers, body: { claimIds: claims.map(claim => claim.id) } }),
    onSuccess: ({ results }, claims) => {
      selection.clearSelection();
      if (results.some(result => result.status === 'failed')) {
        onPartialFailure(buildResultRows(claims, results));
        return;
      }
      const amount = formatAmount(sumAmounts(claims, claim => claim.amount));
      showToast(t('confirmed', { count: claims.length, amount }));
    },
    onError: useErrorToast(),
  });
}

export function useClaimsScreen(): ClaimsViewModel {
  const navigation = useNavigation();
  const query = usePendingClaimsQuery();
  const [view, setView] = useState<ClaimsView>('pending');
  const [resultRows, setResultRows] = useState<ClaimResultRow[] | null>(null);

  const claimIds = useMemo(() => query.data?.map(claim => claim.id) ?? [], [query.data]);
  const selection = useSelection(claimIds);
  const confirmation = useConfirmMutation(selection, setResultRows);
  const promptIfDoubtful = useDoubtfulClaimsPrompt();
  // Oldest first, so that receipt numbers follow the order of the claims.
  const selectedClaims = (query.data ?? [])
    .filter(claim => selection.selectedIds.has(claim.id))
    .reverse();

  return {
    query,
    view,
    setView,
    selection,
    selectedClaims,
    isConfirming: confirmation.isPending,
    confirmSelection: () =>
      promptIfDoubtful(selectedClaims, () => confirmation.submitInput(selectedClaims)),
    rejectSelection: () => navigation.navigate('RejectClaims', { claims: selectedClaims }),
    resultRows,
    closeResults: () => setResultRows(null),
  };
}
