import { useSyncExternalStore } from 'react';
import type { StoredSnapshot } from '../application/CaretakerStore';
import { useCaretakerStore } from './useCaretakerStore';

/** Null until the device has received its first snapshot. */
export function useSnapshot(): StoredSnapshot | null {
  const { snapshot } = useCaretakerStore();
  return useSyncExternalStore(snapshot.subscribe, snapshot.getValue);
}
