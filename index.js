// First, because uuid needs it.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { device, listenForNotificationTaps, registerBackgroundFetch } from './src/device/native';
import { syncInBackground } from './src/runtime';

const Root = () => <App device={device} />;

listenForNotificationTaps();
registerBackgroundFetch(() => syncInBackground(device));
AppRegistry.registerComponent(name, () => Root);
