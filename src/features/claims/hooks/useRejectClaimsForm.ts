import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../../shared/application/buildingContext';
import { trimToNull } from '../../../shared/domain/text';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type { Claim } from '../../../shared/infrastructure/api/generated';
import { useApiMutation } from '../../../shared/infrastructure/query/useApiMutation';
import { buildFormModel, type FormModel } from '../../../shared/ui/forms/FormModel';
import { useCloseWithToast } from '../../../shared/ui/hooks/useCloseWithToast';
import { buildResultRows, type ClaimResultRow } from '../domain/buildResultRows';

interface RejectionValues {
  reason: string;
}

interface RejectClaimsFormModel extends FormModel<RejectionValues> {
  setReason: (reason: string) => void;
  /** Set once the server has refused at least one claim. */
  resultRows: ClaimResultRow[] | null;
}

export function useRejectClaimsForm(claims: Claim[]): RejectClaimsFormModel {
  const { t } = useTranslation('claims');
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const closeWithToast = useCloseWithToast();
  const form = useForm<RejectionValues>({ defaultValues: { reason: '' } });
  const [resultRows, setResultRows] = useState<ClaimResultRow[] | null>(null);
  const claimIds = claims.map(claim => claim.id);

  const mutation = useApiMutation({
    event: 'claimsChanged',
    awaitedResource: 'claims',
    sendRequest: ({ reason }: RejectionValues, headers) =>
      api.rejectClaims({ query, headers, body: { claimIds, reason: trimToNull(reason) } }),
    onSuccess: ({ results }) => {
      if (results.every(result => result.status === 'rejected')) {
        closeWithToast(t('reject.rejected', { count: claims.length }));
      } else {
        setResultRows(buildResultRows(claims, results));
      }
    },
  });

  return {
    ...buildFormModel(form, mutation),
    setReason: reason => form.setValue('reason', reason, { shouldValidate: true }),
    resultRows,
  };
}
