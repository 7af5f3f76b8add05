import 'react-native-get-random-values';
import './global.css';
import { API_URL } from '@env';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeDependencies } from './src/app/bootstrap/createNativeDependencies';

const dependencies = createNativeDependencies(API_URL);

function NativeApp() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
