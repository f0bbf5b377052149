import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { name as appName } from '../../app.json';
import { App } from '../App';
import type { AppServices } from '../services/appServices';

export function registerApp(services: AppServices): void {
  function NativeRoot(): ReactElement {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App services={services} />
      </SafeAreaProvider>
    );
  }

  AppRegistry.registerComponent(appName, () => NativeRoot);
}
