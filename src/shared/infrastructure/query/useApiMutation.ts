import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as generateUuid } from 'uuid';
import { convertToApiError, type ApiError, type ApiErrorCode } from '../api/ApiError';
import type { BusinessEvent, CachedResource } from './cacheKeys';
import { invalidateForEvent } from './invalidateForEvent';
import { waitForRefetch } from './waitForRefetch';

export type IdempotencyHeaders = { 'idempotency-key': string };

type ErrorHandler<Input> = (error: ApiError, input: Input) => void;

export interface ApiMutationOptions<Input, Result> {
  sendRequest: (input: Input, headers: IdempotencyHeaders) => Promise<{ data: Result }>;
  event?: BusinessEvent;
  /** Refetched before `onSuccess`, so that the previous screen offers no outdated row or version. */
  awaitedResource?: CachedResource;
  /** Awaited before `version_conflict` is reported, so that a retry sends the latest version. */
  reloadRecord?: () => Promise<void>;
  /** The mutation stays pending until a returned promise settles. */
  onSuccess?: (result: Result, input: Input) => unknown;
  onError?: ErrorHandler<Input>;
  /** An error with a handler here is not passed to `onError` and does not appear in `error`. */
  errorHandlers?: Partial<Record<ApiErrorCode, ErrorHandler<Input>>>;
}

export interface MutationStatus {
  isPending: boolean;
  error: ApiError | null;
  /** Already true during `onSuccess`, before the next render. */
  hasSucceeded: () => boolean;
}

export interface ApiMutation<Input> extends MutationStatus {
  /** Ignored while an earlier call is pending. */
  submitInput: (input: Input) => void;
  clearError: () => void;
}

/** Retries share one `Idempotency-Key`, so a write whose response was lost is stored once. */
export function useApiMutation<Input = void, Result = unknown>({
  sendRequest,
  event,
  awaitedResource,
  reloadRecord,
  onSuccess,
  onError,
  errorHandlers = {},
}: ApiMutationOptions<Input, Result>): ApiMutation<Input> {
  const queryClient = useQueryClient();
  const attempt = useRef({ idempotencyKey: '', isInFlight: false, hasSucceeded: false }).current;

  function refetchStaleQueries(): void {
    if (event) {
      invalidateForEvent(queryClient, event);
    }
  }

  const mutation = useMutation({
    mutationFn: async (input: Input) => {
      attempt.idempotencyKey ||= generateUuid();
      try {
        return await sendRequest(input, { 'idempotency-key': attempt.idempotencyKey });
      } catch (failure) {
        if (convertToApiError(failure).code === 'version_conflict') {
          await reloadRecord?.();
        }
        throw failure;
      }
    },
    onSuccess: async ({ data }, input) => {
      attempt.idempotencyKey = '';
      refetchStaleQueries();
      if (awaitedResource) {
        await waitForRefetch(queryClient, awaitedResource);
      }
      attempt.hasSucceeded = true;
      return onSuccess?.(data, input);
    },
    onError: (failure, input) => {
      if (failure.code === 'idempotency_key_reused') {
        attempt.idempotencyKey = '';
      }
      // A refusal often means that the cache is outdated, and a lost response hides a write.
      refetchStaleQueries();
      const handleError = errorHandlers[failure.code] ?? onError;
      handleError?.(convertToApiError(failure), input);
    },
    onSettled: () => {
      attempt.isInFlight = false;
    },
  });

  function submitInput(input: Input): void {
    if (!attempt.isInFlight) {
      attempt.isInFlight = true;
      attempt.hasSucceeded = false;
      mutation.mutate(input);
    }
  }

  const { error } = mutation;
  return {
    submitInput,
    isPending: mutation.isPending,
    error: error && !errorHandlers[error.code] ? convertToApiError(error) : null,
    hasSucceeded: () => attempt.hasSucceeded,
    clearError: mutation.reset,
  };
}
