import { useSyncExternalStore } from 'react';
import type { QueueEntry } from '../domain/queueEntry';
import { useCaretakerStore } from './useCaretakerStore';

export function useQueueEntries(): QueueEntry[] {
  const { queue } = useCaretakerStore();
  return useSyncExternalStore(queue.subscribe, queue.getEntries);
}
