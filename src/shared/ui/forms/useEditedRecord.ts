import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { pickChangedFields } from '../../domain/changes';

interface EditedRecordOptions<Stored, Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** From route params or a query. Undefined when the form creates a record. */
  source: Stored;
  buildValues: (record: NonNullable<Stored>) => Values;
  fetchLatest: (record: NonNullable<Stored>) => Promise<{ data: NoInfer<NonNullable<Stored>> }>;
}

export interface EditedRecord<Stored> {
  /** The record that the draft is based on. A save sends its `version`. */
  record: Stored;
  /** For the option of the same name of `useApiMutation`. */
  reloadRecord: () => Promise<void>;
}

/** Rebases a draft: the fields that the user changed stay, and the others follow the record. */
export function useEditedRecord<
  Stored extends { version: number } | undefined,
  Values extends FieldValues,
>({
  form,
  source,
  buildValues,
  fetchLatest,
}: EditedRecordOptions<Stored, Values>): EditedRecord<Stored> {
  const [record, setRecord] = useState(source);
  const { isDirty } = form.formState;

  function rebaseDraft(previous: NonNullable<Stored>, latest: NonNullable<Stored>): void {
    const changedValues = pickChangedFields(buildValues(previous), form.getValues());
    const latestValues = buildValues(latest);
    form.reset(latestValues);
    form.reset({ ...latestValues, ...changedValues }, { keepDefaultValues: true });
    setRecord(latest);
  }

  // A dirty draft keeps its version, so that the save reports the conflict to the user.
  const followSource = useEffectEvent((latest: Stored) => {
    if (record && latest && latest.version > record.version && !isDirty) {
      rebaseDraft(record, latest);
    }
  });
  useEffect(() => followSource(source), [source]);

  async function reloadRecord(): Promise<void> {
    if (record) {
      rebaseDraft(record, (await fetchLatest(record)).data);
    }
  }

  return { record, reloadRecord };
}
