import { useEffect, useState } from 'react';
import { useDependencies } from '../../../shared/application/AppDependencies';
import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';

const MS_PER_SECOND = 1_000;

/** Reads the clock instead of counting ticks: timers stop while the user is in their SMS app. */
export function useResendCountdown(): { remainingSeconds: number; restartCountdown: () => void } {
  const { clock } = useDependencies();
  const [startedAt, setStartedAt] = useState(() => clock.getNow());
  const [remainingSeconds, setRemainingSeconds] = useState<number>(LIMITS.smsResendSeconds);

  useEffect(() => {
    function updateRemainingSeconds(): void {
      const elapsedSeconds = Math.round((clock.getNow() - startedAt) / MS_PER_SECOND);
      setRemainingSeconds(Math.max(0, LIMITS.smsResendSeconds - elapsedSeconds));
    }

    updateRemainingSeconds();
    const intervalId = setInterval(updateRemainingSeconds, MS_PER_SECOND);
    return () => clearInterval(intervalId);
  }, [clock, startedAt]);

  return { remainingSeconds, restartCountdown: () => setStartedAt(clock.getNow()) };
}
