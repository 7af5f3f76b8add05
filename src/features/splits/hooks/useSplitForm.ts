import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useBuilding } from '../../../shared/application/buildingContext';
import { useSession } from '../../../shared/application/sessionContext';
import { useApi } from '../../../shared/infrastructure/api/apiContext';
import type {
  EqualShares,
  SplitDetail,
  SplitMethod,
  SplitParticipant,
} from '../../../shared/infrastructure/api/generated';
import type { ApiQuery } from '../../../shared/infrastructure/query/useApiQuery';
import type { FormModel } from '../../../shared/ui/forms/FormModel';
import { useEditedRecord } from '../../../shared/ui/forms/useEditedRecord';
import { useFormSteps, type FormStep } from '../../../shared/ui/forms/useFormSteps';
import {
  buildSplitBody,
  buildSplitValues,
  findDraftProblem,
  parseShareAmount,
  type DraftProblem,
  type SplitValues,
} from '../domain/splitValues';
import { useEqualSharesQuery } from './queries';
import { useSaveSplitMutation } from './useSaveSplitMutation';
import { useShareDraft, type ShareDraft } from './useShareDraft';

const STEP_NAMES = ['details', 'participants'] as const;

export interface SplitFormModel extends FormModel<SplitValues> {
  step: FormStep<(typeof STEP_NAMES)[number]>;
  draft: ShareDraft;
  method: SplitMethod;
  totalAmount: number;
  problem: DraftProblem | null;
  equalSharesQuery: ApiQuery<EqualShares>;
  hasAttemptedSave: boolean;
}

export function useSplitForm(
  members: SplitParticipant[],
  split: SplitDetail | undefined,
): SplitFormModel {
  const api = useApi();
  const query = { buildingId: useBuilding().id };
  const creatorId = useSession()?.userId ?? '';
  const form = useForm({ defaultValues: buildSplitValues(split) });
  const [total, method] = useWatch({ control: form.control, name: ['total', 'method'] });
  const editedSplit = useEditedRecord({
    form,
    source: split,
    buildValues: buildSplitValues,
    fetchLatest: ({ id }) => api.getSplit({ query, path: { id } }),
  });
  const draft = useShareDraft(members, editedSplit.record, creatorId);
  const mutation = useSaveSplitMutation(editedSplit);
  const step = useFormSteps(STEP_NAMES, mutation.clearError);
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);

  const totalAmount = parseShareAmount(total);
  const problem = findDraftProblem({ total, method }, draft.shares, creatorId);
  const equalSharesQuery = useEqualSharesQuery(
    { total: totalAmount, participantCount: draft.shares.length },
    step.name === 'participants' && method === 'equal' && !problem,
  );

  function saveSplit(): void {
    setHasAttemptedSave(true);
    if (problem) {
      // The search can hide a row whose amount is invalid.
      draft.setSearchText('');
    } else {
      mutation.submitInput(buildSplitBody(form.getValues(), draft.shares));
    }
  }

  return {
    control: form.control,
    isDirty: form.formState.isDirty || draft.isDirty,
    mutation,
    submitForm: step.name === 'details' ? form.handleSubmit(step.goForward) : saveSplit,
    step,
    draft,
    method,
    totalAmount,
    problem,
    equalSharesQuery,
    hasAttemptedSave,
  };
}
