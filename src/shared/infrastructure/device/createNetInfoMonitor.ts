import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { ObservableValue } from '../../application/ObservableValue';
import type { NetworkMonitor } from '../../application/ports/NetworkMonitor';

/** Reports offline only without a connection. An unreachable server is reported by its request. */
export function createNetInfoMonitor(apiUrl: string): NetworkMonitor {
  // NetInfo's default reachability check contacts Google. `configure` removes earlier listeners.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
  });

  const onlineState = new ObservableValue(true);
  NetInfo.addEventListener(state => onlineState.setValue(state.isConnected !== false));

  // A suspended iOS app receives no network events, so its state can be outdated on return.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });

  return { isOnline: onlineState.getValue, subscribe: onlineState.subscribe };
}
