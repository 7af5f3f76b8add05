import { useEffect, useState } from 'react';
import { useDependencies } from '../../../shared/application/AppDependencies';
import { useIsForeground } from '../../../shared/ui/hooks/useIsForeground';

/** Checks again when the user returns from the system settings. */
export function useIsPermissionDenied(): boolean {
  const { notifier } = useDependencies();
  const isForeground = useIsForeground();
  const [hasPermission, setHasPermission] = useState(true);

  useEffect(() => {
    notifier.hasPermission().then(setHasPermission);
  }, [notifier, isForeground]);

  return !hasPermission;
}
