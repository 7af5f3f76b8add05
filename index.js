import 'react-native-get-random-values';
import './global.css';
import { API_URL } from '@env';
import { APP_INSTALL_URL } from '@env/optional';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { checkInboxInBackground } from './src/app/bootstrap/checkInboxInBackground';
import { createNativeDependencies } from './src/app/bootstrap/createNativeDependencies';
import { sendQueuesInBackground } from './src/app/bootstrap/sendQueuesInBackground';
import { registerBackgroundTask } from './src/shared/infrastructure/device/registerBackgroundTask';

const dependencies = createNativeDependencies({ apiUrl: API_URL, appInstallUrl: APP_INSTALL_URL });

function NativeApp() {
  return <App dependencies={dependencies} />;
}

registerBackgroundTask(async () => {
  await Promise.allSettled([
    sendQueuesInBackground(dependencies),
    checkInboxInBackground(dependencies),
  ]);
});
AppRegistry.registerComponent(appName, () => NativeApp);
