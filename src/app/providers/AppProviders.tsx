import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CaretakerSyncProvider } from '../../features/caretaker';
import {
  DependenciesProvider,
  type AppDependencies,
} from '../../shared/application/AppDependencies';
import { SessionStoreProvider } from '../../shared/application/sessionContext';
import { ApiProvider, FileTransferProvider } from '../../shared/infrastructure/api/apiContext';
import { useIsForeground } from '../../shared/ui/hooks/useIsForeground';
import { ConfirmationProvider } from '../../shared/ui/overlays/ConfirmationProvider';
import { ToastProvider } from '../../shared/ui/overlays/ToastProvider';
import type { Services } from '../bootstrap/createServices';
import { getServices } from '../bootstrap/getServices';
import { AccountCacheProvider } from './AccountCacheProvider';

function ServiceProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactElement {
  return (
    <I18nextProvider i18n={services.i18n}>
      <SessionStoreProvider value={services.sessionStore}>
        <ApiProvider value={services.api}>
          <FileTransferProvider value={services.fileTransfer}>
            <ToastProvider>
              <AccountCacheProvider accountCache={services.accountCache}>
                <CaretakerSyncProvider stores={services.caretakerStores}>
                  <ConfirmationProvider>{children}</ConfirmationProvider>
                </CaretakerSyncProvider>
              </AccountCacheProvider>
            </ToastProvider>
          </FileTransferProvider>
        </ApiProvider>
      </SessionStoreProvider>
    </I18nextProvider>
  );
}

export function AppProviders({
  dependencies,
  children,
}: {
  dependencies: AppDependencies;
  children: ReactNode;
}): ReactElement {
  const [services, setServices] = useState<Services | null>(null);
  const isDark = useColorScheme() === 'dark';
  const isForeground = useIsForeground();

  // iOS also mounts the app when it launches it for a background task, which needs no screens.
  useEffect(() => {
    if (isForeground) {
      getServices(dependencies).then(setServices);
    }
  }, [dependencies, isForeground]);

  return (
    <DependenciesProvider value={dependencies}>
      <SafeAreaProvider initialMetrics={dependencies.initialSafeAreaMetrics}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <View className="flex-1 bg-background">
          {services && <ServiceProviders services={services}>{children}</ServiceProviders>}
        </View>
      </SafeAreaProvider>
    </DependenciesProvider>
  );
}
