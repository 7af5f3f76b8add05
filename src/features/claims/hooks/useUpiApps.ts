import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useDependencies } from '../../../shared/application/AppDependencies';
import type { UrlOpener } from '../../../shared/application/ports/UrlOpener';
import { useIsForeground } from '../../../shared/ui/hooks/useIsForeground';
import {
  ANY_UPI_APP,
  buildUpiLink,
  IOS_UPI_APPS,
  type UpiApp,
  type UpiPayment,
} from '../domain/upiLink';

interface UpiApps {
  /** Null until the installed apps are known. */
  apps: UpiApp[] | null;
  /** Returns whether the app opened. */
  openApp: (app: UpiApp, payment: UpiPayment) => Promise<boolean>;
}

async function listUpiApps(urlOpener: UrlOpener): Promise<UpiApp[]> {
  if (Platform.OS !== 'ios') {
    return [ANY_UPI_APP];
  }

  const installedFlags = await Promise.all(
    IOS_UPI_APPS.map(app => urlOpener.canOpenUrl(app.baseUrl)),
  );
  if (installedFlags.includes(true)) {
    return IOS_UPI_APPS.filter((_, index) => installedFlags[index]);
  }
  return (await urlOpener.canOpenUrl(ANY_UPI_APP.baseUrl)) ? [ANY_UPI_APP] : [];
}

/** Calls `onReturn` when this app regains the foreground after it opened a UPI app. */
export function useUpiApps(onReturn: () => void): UpiApps {
  const { urlOpener } = useDependencies();
  const isForeground = useIsForeground();
  const [apps, setApps] = useState<UpiApp[] | null>(null);
  const launch = useRef({ isAwaitingReturn: false }).current;

  const handleForeground = useEffectEvent(() => {
    listUpiApps(urlOpener).then(setApps);
    if (launch.isAwaitingReturn) {
      launch.isAwaitingReturn = false;
      onReturn();
    }
  });

  useEffect(() => {
    if (isForeground) {
      handleForeground();
    }
  }, [isForeground]);

  async function openApp(app: UpiApp, payment: UpiPayment): Promise<boolean> {
    launch.isAwaitingReturn = true;
    const isOpened = await urlOpener.openUrl(buildUpiLink(app, payment));
    if (!isOpened) {
      launch.isAwaitingReturn = false;
      setApps(previousApps => previousApps?.filter(candidate => candidate !== app) ?? []);
    }
    return isOpened;
  }

  return { apps, openApp };
}
