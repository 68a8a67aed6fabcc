import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RuntimeProvider } from './src/components/RuntimeProvider';
import type { Device } from './src/device';
import { DeviceContext } from './src/hooks/contexts';
import { Gate } from './src/navigation/Gate';

export const App = ({ device }: { device: Device }) => (
  <DeviceContext value={device}>
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <RuntimeProvider>
          <Gate />
        </RuntimeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  </DeviceContext>
);
