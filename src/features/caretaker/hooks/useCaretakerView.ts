import { useEffect, useMemo, useReducer } from 'react';
import { getCalendarDate } from '../../../shared/domain/calendar';
import { useIsForeground } from '../../../shared/ui/hooks/useIsForeground';
import { buildCaretakerView, type CaretakerView } from '../domain/buildCaretakerView';
import { useCaretakerStore } from './useCaretakerStore';
import { useQueueEntries } from './useQueueEntries';
import { useSnapshot } from './useSnapshot';

const DATE_CHECK_INTERVAL_MS = 60_000;

/** Reads only durable data. It renders again periodically, so that the jobs reset at midnight. */
export function useCaretakerView(): CaretakerView {
  const store = useCaretakerStore();
  const snapshot = useSnapshot();
  const entries = useQueueEntries();
  const isForeground = useIsForeground();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const today = getCalendarDate(store.getNow());

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    const intervalId = setInterval(requestRender, DATE_CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isForeground]);

  return useMemo(() => buildCaretakerView(snapshot, entries, today), [snapshot, entries, today]);
}
